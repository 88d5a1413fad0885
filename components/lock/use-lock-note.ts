import { useStore } from 'zustand';

import { useApp } from '@/hooks/use-app';
import { t } from '@/locales';

export const useCodeReset = () => useStore(useApp().lock.reset);

/** The Library's sentence while a forgotten code is being replaced, so that an editor who has it can object. */
export function useLockNote(): string | null {
  const reset = useCodeReset();
  return reset && t(`lock.note.${reset.stage}`, { time: t('lock.hours', { count: reset.hoursLeft }) });
}
