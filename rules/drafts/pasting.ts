import { splitText, type Splitting } from '@/rules/words/split-text';

const PARTS_WORDS = /[\s.,;:!?]/;

/** Puts a row's own words on a line of their own, where a paste was set right against them. */
function setApart(typed: string, previous: string): string {
  if (previous.trim() === '') return typed;
  if (typed.startsWith(previous)) {
    const pasted = typed.slice(previous.length);
    return /\s$/.test(previous) || PARTS_WORDS.test(pasted.charAt(0)) ? typed : `${previous}\n${pasted}`;
  }
  const pasted = typed.slice(0, -previous.length);
  return typed.endsWith(previous) && /\S$/.test(pasted) ? `${pasted}\n${previous}` : typed;
}

/** What becomes of a row whose text changes from `previous`. A pasted message never runs into its words. */
export function splitRow(typed: string, previous: string): Splitting {
  const splitting = splitText(typed, previous);
  const parted = splitting.kind === 'split' ? setApart(typed, previous) : typed;
  return parted === typed ? splitting : splitText(parted, previous);
}
