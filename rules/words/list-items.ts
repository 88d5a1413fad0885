// A dash or a star is a bullet only where it cannot be a minus sign, a smiley or emphasis.
const BULLET = /^(?:[•◦▪▫‣⁃·・●○■□►➢➤✓\uf0b7]\ufe0f?|[-–—*+>](?=\s|$)|-(?=[A-Za-z]{2}))\s*/;
const NUMBERING = /^\(?(\d{1,3})(?:\.\)|[.)．、）])(?![\d.])\s*(?=\S)/;

/** Parts a list whose line breaks were lost on the way, as in "1. We went 2. We swam". */
function unfoldList(line: string): string[] {
  if (line.startsWith('•')) return line.split(/\s(?=•)/);
  if (!/^1[.)]\s/.test(line)) return [line];
  let expected = 2;
  return line
    .replace(/\s(?=(\d+)[.)]\s)/g, (space, number: string) => {
      if (Number(number) !== expected) return space;
      expected += 1;
      return '\n';
    })
    .split('\n');
}

/** The lines without their bullets and numbering, which a voice would read out. */
export function listItems(lines: string[]): string[] {
  const items = (lines.length === 1 ? lines.flatMap(unfoldList) : lines).map((line) =>
    line.replace(BULLET, ''),
  );
  const numbers = items.flatMap((item) => NUMBERING.exec(item)?.[1] ?? []);
  // A lone number is something that was said, as in "10. That is how old I am".
  const isNumbered = numbers.length > 1 || numbers[0] === '1';
  return isNumbered ? items.map((item) => item.replace(NUMBERING, '')) : items;
}
