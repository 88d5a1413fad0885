import { t } from '@/locales';
import { countTo } from '@/rules/numbers';

/** A hand that repeats a key or runs along the keypad never types it, and it has no zero or teen to misread. */
function isFitToAsk(number: string): boolean {
  const digits = [...number].map(Number);
  const hasRun = digits.some((digit, index) => Math.abs(digit - (digits[index + 1] ?? digit)) === 1);
  return /^[1-9]{2}[2-9][1-9]$/.test(number) && new Set(digits).size === digits.length && !hasRun;
}

let askable: string[] | undefined;

/** Four digits, never the `previous` ones. `random` is from 0 up to but not including 1. */
export function pickNumber(random: number, previous?: string): string {
  askable ??= countTo(10_000).map(String).filter(isFitToAsk);
  const choices = askable.filter((number) => number !== previous);
  return choices[Math.floor(random * choices.length)] ?? '';
}

export function spellNumber(number: string): string {
  const name = (names: string, place: number) => names.split(' ')[Number(number[place]) - 1];
  const ones = t('lock.numberNames.ones');
  return t('lock.numberNames.whole', {
    thousands: name(ones, 0),
    hundreds: name(ones, 1),
    tens: name(t('lock.numberNames.tens'), 2),
    ones: name(ones, 3),
  });
}
