import { lazyModule } from '@/hooks/use-lazy';

// What the communicator does not need at launch.
export const editorTools = lazyModule(() => import('./editor-tools'));
