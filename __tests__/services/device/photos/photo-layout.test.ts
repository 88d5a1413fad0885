import { layOutPhoto } from '@/services/device/photos/photo-layout';

it.each([
  [8000, 6000, 'none', 1024, 768],
  [3000, 4000, 'none', 768, 1024],
  [8000, 6000, 'square', 1024, 1024],
  [300, 200, 'none', 300, 200],
  [2000, 500, 'square', 500, 500],
  [9000, 2, 'none', 1024, 1],
] as const)('saves %i×%i with crop %s at %i×%i', (width, height, crop, savedWidth, savedHeight) => {
  expect(layOutPhoto({ width, height }, crop).size).toEqual({ width: savedWidth, height: savedHeight });
});

it('takes the square from the middle, in whole pixels', () => {
  expect(layOutPhoto({ width: 300, height: 401 }, 'square').region).toEqual({
    originX: 0,
    originY: 50,
    width: 300,
    height: 300,
  });
});
