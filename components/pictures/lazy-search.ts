import { lazyModule } from '@/hooks/use-lazy';

export const pictureSearch = lazyModule(() => import('@/rules/words/picture-search'));
