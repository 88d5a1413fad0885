import { fileNameFor } from '@/rules/exchange/file-name';

describe('the file name of a shared story', () => {
  it.each([
    ['The park', 'The park.png'],
    ['יום בפארק 🐕', 'יום בפארק 🐕.png'],
    ['Mum/Dad: "why?"', 'Mum Dad why.png'],
    ['One\ntwo #1 100%', 'One two 1 100.png'],
    ['The [big] day', 'The (big) day.png'],
    ['../../notes', 'notes.png'],
    ['???', 'story.png'],
    ['', 'story.png'],
  ])('for %j is %j', (title, fileName) => {
    expect(fileNameFor(title, 'png')).toBe(fileName);
  });

  it('fits in 255 bytes without cutting a character in two', () => {
    const name = fileNameFor(`a${'🐕'.repeat(79)}`, 'png');
    expect(name).toMatch(/^a🐕+\.png$/u);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
});
