import { useEffect, useEffectEvent, useState } from 'react';

import { Field } from '@/components/ui/field';
import { Toggle } from '@/components/ui/toggle';
import { useApp, useSettings } from '@/hooks/use-app';
import { t } from '@/locales';
import { lengthError } from '@/rules/drafts/text-errors';
import { tidyText } from '@/rules/words/text';

/** Settings has no Save, so a phrase is saved once typing has paused for this long, or its field goes. */
const TYPING_PAUSE_MS = 600;

export function TalkBarSettings() {
  const { edits } = useApp();
  const { talkBar, phrases } = useSettings();
  return (
    <>
      <Toggle
        testID="talk-bar"
        label={t('scan.talk-bar')}
        hint={t('talkBar.hint')}
        value={talkBar}
        onChange={(value) => void edits.changeSettings({ talkBar: value })}
      />
      {talkBar && phrases.map((phrase, index) => <PhraseField key={index} index={index} saved={phrase} />)}
    </>
  );
}

function PhraseField({ index, saved }: { index: number; saved: string }) {
  const { edits, services } = useApp();
  const [typed, setTyped] = useState(saved);
  const [known, setKnown] = useState({ saved, sent: saved });
  // A change that this field did not send, such as an Undo, replaces what it shows.
  if (known.saved !== saved) {
    setKnown({ saved, sent: saved });
    if (known.sent !== saved) setTyped(saved);
  }
  const error = lengthError(typed);

  const save = useEffectEvent(() => {
    const sent = tidyText(typed);
    if (error || sent === known.sent) return;
    setKnown({ saved, sent });
    void edits.changePhrase(index, sent);
  });
  useEffect(() => services.clock.after(TYPING_PAUSE_MS, () => save()), [services, typed]);
  useEffect(() => () => save(), []);

  return (
    <Field
      label={t('talkBar.phrase', { number: index + 1 })}
      placeholder={t('talkBar.noPhrase')}
      testID={`phrase-${index + 1}`}
      value={typed}
      error={error}
      onChangeText={setTyped}
    />
  );
}
