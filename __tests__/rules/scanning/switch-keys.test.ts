import { describeKey, mapSwitch } from '@/rules/scanning/switch-keys';

it.each<['A' | 'B', string, [string, string] | null]>([
  ['A', 'Digit1', ['Digit1', 'Enter']],
  ['B', 'Backquote+Digit3', ['Backquote+Digit1', 'Backquote+Digit3']],
  ['A', 'Enter', ['Enter', 'Backquote+Digit1']],
  ['B', 'Backquote+Digit1', null],
  ['B', 'Backquote', null],
])('mapping %s to %s never makes one press both switches', (which, key, keys) => {
  expect(mapSwitch(['Backquote+Digit1', 'Enter'], which, key)).toEqual(keys);
});

it.each([
  ['Backquote+Digit1', '~1'],
  ['ArrowLeft', 'Arrow Left'],
  ['KeyA', 'A'],
])('%s is shown as %s', (key, shown) => {
  expect(describeKey(key)).toBe(shown);
});
