import { textLength, tidyText } from '@/rules/words/text';

describe('tidyText', () => {
  it.each(
    [0, 0x7f, 0xad, 0x34f, 0x61c, 0x115f, 0x180e, 0x200b, 0x200c, 0x200d, 0x202e, 0x2060, 0x2066, 0x2800]
      .concat([0x3000, 0x3164, 0xfe0e, 0xfeff, 0xffa0, 0xfffc, 0xe0020])
      .map((point) => point.toString(16)),
  )('makes a label of only U+%s blank', (hex) => {
    const unseen = String.fromCodePoint(parseInt(hex, 16));
    expect([tidyText(`${unseen} \n${unseen}`), textLength(unseen)]).toEqual(['', 0]);
  });

  it.each(['\n', '\r\n', ' \n\n ', '\u2028', '\x85', '\t'])('turns %j into one space', (gap) => {
    expect(tidyText(`${gap}We${gap}swam${gap}`)).toBe('We swam');
  });

  it.each(['👨‍👩‍👧', '❤️', 'می\u200cخواهم', '?'])('leaves "%s" as it is', (text) => {
    expect(tidyText(text)).toBe(text);
  });
});
