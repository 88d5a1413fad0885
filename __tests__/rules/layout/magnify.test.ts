import { magnify } from '@/rules/layout/magnify';

const AREA = { width: 500, height: 400 };
const at = (left: number, top: number, width = 100, height = 80) => ({ left, top, width, height });

it.each([
  ['leaves a cell alone at 1×', at(200, 160), 1, at(200, 160)],
  ['grows a cell about its centre', at(200, 160), 2.5, at(125, 100, 250, 200)],
  ['keeps the first corner slot whole at 3×', at(0, 0), 3, at(0, 0, 300, 240)],
  ['keeps the last corner slot whole at 3×', at(400, 320), 3, at(200, 160, 300, 240)],
  ['grows a large cell no further than the screen', at(50, 40, 400, 320), 3, at(0, 0, 500, 400)],
])('%s', (_name, rect, factor, magnified) => {
  expect(magnify(rect, AREA, factor)).toEqual(magnified);
});
