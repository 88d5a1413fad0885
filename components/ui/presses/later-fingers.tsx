import type { ReactElement } from 'react';

/** iOS and browsers tell each finger's own view of it, so they need nothing here. */
export const LaterFingers = ({ children }: { children: ReactElement }) => children;
