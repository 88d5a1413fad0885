import { spokenTextOf } from '@/rules/story/story';
import type { ActivityEvent, Fact } from '@/types/activity';

function textOf(fact: Fact): string | undefined {
  if (fact.type === 'cell') return spokenTextOf(fact.cell);
  if (fact.type === 'open' || fact.type === 'finish') return fact.story.title;
  return 'text' in fact ? fact.text : undefined;
}

/** What the log keeps of a fact: ids, and whatever a later edit could change. */
export function detailsOf(fact: Fact): Omit<ActivityEvent, 'timestamp' | 'utcOffset'> {
  const story = 'story' in fact ? fact.story : undefined;
  const cell = 'cell' in fact ? fact.cell : undefined;
  return {
    type: fact.type,
    text: textOf(fact),
    storyId: story?.id,
    step: story?.plan?.step,
    cellId: cell?.id,
    visibility: cell?.visibility,
    position: fact.type === 'page' ? fact.position : undefined,
  };
}
