import { CODE_LENGTH } from '@/constants/limits';

import { resetAt, type LockRecord } from './lock';
import { pickNumber } from './spelled-number';

export type EntryStep =
  | { name: 'enter' }
  /** A number in words, which stands before every way round the code so that random taps find none. */
  | { name: 'number'; number: string }
  | { name: 'confirmWait' }
  | { name: 'choose' }
  | { name: 'repeat'; code: string };

/** Where the code dialog stands. */
export interface CodeEntry {
  step: EntryStep;
  digits: string;
  problem: 'wrong' | 'wrongNumber' | 'mismatch' | null;
}

export type EntryPress =
  { type: 'digit'; digit: string } | { type: 'erase' | 'forgot' | 'startWait' | 'startOver' };

export type EntryEffect =
  { type: 'tryCode' | 'saveCode'; code: string } | { type: 'rightNumber' | 'wrongNumber' | 'startWait' };

export interface EntryContext {
  lock: LockRecord;
  editing: boolean;
  hasStories: boolean;
  now: number;
  /** From 0 up to but not including 1. */
  random: number;
}

interface Outcome {
  entry: CodeEntry;
  effect?: EntryEffect;
}

export const entryAt = (step: EntryStep, problem: CodeEntry['problem'] = null): CodeEntry => ({
  step,
  digits: '',
  problem,
});

const askNumber = (random: number, previous?: string): EntryStep => ({
  name: 'number',
  number: pickNumber(random, previous),
});

export function startEntry({ lock, editing, hasStories, random }: EntryContext): CodeEntry {
  if (editing) return entryAt({ name: 'choose' });
  if (lock.code) return entryAt({ name: 'enter' });
  return entryAt(hasStories ? askNumber(random) : { name: 'choose' });
}

function answerNumber(number: string, answer: string, { lock, now, random }: EntryContext): Outcome {
  if (answer !== number)
    return { entry: entryAt(askNumber(random, number), 'wrongNumber'), effect: { type: 'wrongNumber' } };
  const mayChoose = !lock.code || resetAt(lock, now)?.stage === 'open';
  return { entry: entryAt({ name: mayChoose ? 'choose' : 'confirmWait' }), effect: { type: 'rightNumber' } };
}

function submit(step: EntryStep, code: string, context: EntryContext): Outcome {
  if (step.name === 'number') return answerNumber(step.number, code, context);
  if (step.name === 'choose') return { entry: entryAt({ name: 'repeat', code }) };
  if (step.name !== 'repeat') return { entry: entryAt(step), effect: { type: 'tryCode', code } };
  return step.code === code
    ? { entry: entryAt(step), effect: { type: 'saveCode', code } }
    : { entry: entryAt({ name: 'choose' }, 'mismatch') };
}

export function stepEntry(entry: CodeEntry, press: EntryPress, context: EntryContext): Outcome {
  const { step } = entry;
  switch (press.type) {
    case 'digit': {
      if (context.lock.lockedOutAt !== null || step.name === 'confirmWait') return { entry };
      const digits = entry.digits + press.digit;
      return digits.length < CODE_LENGTH
        ? { entry: { step, digits, problem: null } }
        : submit(step, digits, context);
    }
    case 'erase':
      return { entry: { ...entry, digits: entry.digits.slice(0, -1) } };
    case 'forgot': {
      const isOffered = step.name === 'enter' && resetAt(context.lock, context.now)?.stage !== 'waiting';
      return { entry: isOffered ? entryAt(askNumber(context.random)) : entry };
    }
    case 'startWait':
      return step.name === 'confirmWait'
        ? { entry: startEntry(context), effect: { type: 'startWait' } }
        : { entry };
    case 'startOver':
      return { entry: startEntry(context) };
  }
}
