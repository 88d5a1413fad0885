import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Routes } from '@/types/navigation';

export const Stack = createNativeStackNavigator<Routes>();
