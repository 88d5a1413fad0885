import { t } from '@/locales';
import type { ActivityEvent } from '@/types/activity';

/** Whether a person said this. What the app says by itself is nobody's speech. */
export const isSpeech = ({ type, actor }: ActivityEvent) =>
  (type === 'cell' || type === 'phrase') && actor !== 'app';

/** An event in words, for the log's screen and its export alike. */
export function wordsOf({ type, actor, text = '', step, position }: ActivityEvent): string {
  switch (type) {
    case 'cell':
    case 'phrase': {
      const said = text || t('logged.recording');
      return actor === 'app' ? t('logged.appSaid', { said }) : said;
    }
    case 'word':
    case 'worded':
      return text;
    case 'open':
      return t(step === undefined ? 'logged.open' : 'logged.openAtStep', { title: text, step });
    case 'finish':
      return t('logged.finish', { title: text });
    case 'page':
      return t('logged.page', { position });
    default:
      return t(`logged.${type}`);
  }
}

/** What else the log's screen says of an event, such as "Editor · Dimmed · Step 2". */
export function circumstancesOf({ type, actor, visibility, step }: ActivityEvent): string {
  const notes = [
    actor === 'editor' && type !== 'unlock' && type !== 'lock' && t('log.byEditor'),
    type === 'cell' && visibility && visibility !== 'shown' && t(`log.${visibility}`),
    type === 'cell' && step !== undefined && t('log.step', { step }),
  ];
  return notes.filter(Boolean).join(' · ');
}
