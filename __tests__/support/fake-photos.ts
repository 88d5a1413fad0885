import type { Photos } from '@/services/interfaces/photos';

export function createFakePhotos() {
  const photos: Photos = {
    pick: async () => null,
    prepare: async (uri) => ({ uri, extension: 'jpg', width: 1024, height: 768 }),
  };
  return { services: { photos } };
}
