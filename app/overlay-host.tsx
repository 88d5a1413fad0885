import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { editorTools } from '@/components/lazy-parts';
import { LoadingPart } from '@/components/loading-part';
import { CodeDialog } from '@/components/lock/code-dialog';
import { unreachableProps } from '@/components/ui/platform-props';
import { QuestionDialog } from '@/components/ui/question-dialog';
import { useApp, useAppState } from '@/hooks/use-app';
import { useLazy } from '@/hooks/use-lazy';
import type { Sheet } from '@/types/overlay';

export function OverlayHost() {
  const sheet = useAppState((state) => state.sheet);
  const question = useAppState((state) => state.question);
  useEffect(() => {
    if (question || (sheet && sheet.kind !== 'rename')) Keyboard.dismiss();
  }, [sheet, question]);
  return (
    <>
      {sheet && (
        <View style={StyleSheet.absoluteFill} {...unreachableProps(question !== null)}>
          <OpenSheet key={sheet.kind} sheet={sheet} />
        </View>
      )}
      {question && <QuestionDialog {...question} />}
    </>
  );
}

// The editor's tools start to load as soon as the code is asked for.
function OpenSheet({ sheet }: { sheet: Sheet }) {
  const { overlays } = useApp();
  const tools = useLazy(editorTools);
  if (sheet.kind === 'unlock' || sheet.kind === 'change-code')
    return <CodeDialog changing={sheet.kind === 'change-code'} />;
  return tools ? (
    <tools.EditorSheet sheet={sheet} />
  ) : (
    <LoadingPart part={editorTools} onBack={overlays.closeSheet} />
  );
}
