import { lazyModule } from '@/hooks/use-lazy';

export const cameraLibrary = lazyModule(() => import('expo-camera'));
