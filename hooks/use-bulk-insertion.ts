import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's field takes any text in one piece already. */
export const useBulkInsertion: (around: RefObject<View | null>, refuse: () => void) => void = () => {};
