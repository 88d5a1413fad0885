import { RoundButton } from '@/components/ui/round-button';
import { useApp, useAppState } from '@/hooks/use-app';
import { t } from '@/locales';
import { stepInSight } from '@/store/history';

/** A form's own steps. Each is absent when there is none to take. */
export interface DraftHistory {
  undo?(): void;
  redo?(): void;
  /** A photo or recording is under way. */
  busy?: boolean;
}

/** Undo, and Redo once there is something to redo. A draft's changes lie on top of the saved steps. */
export function HistoryButtons({ draft }: { draft?: DraftHistory }) {
  const { history } = useApp();
  const canUndo = useAppState((state) => !!stepInSight(state, 'undo'));
  const canRedo = useAppState((state) => !!stepInSight(state, 'redo'));
  const undo = draft?.undo ?? (canUndo ? history.undo : undefined);
  const redo = draft?.redo ?? (canRedo && !draft?.undo ? history.redo : undefined);
  return (
    <>
      {redo && (
        <RoundButton
          steady
          icon="arrow-redo"
          label={t('history.redoButton')}
          testID="redo"
          disabled={draft?.busy}
          onPress={redo}
        />
      )}
      <RoundButton
        steady
        icon="arrow-undo"
        label={t('common.undo')}
        testID="undo"
        disabled={!undo || draft?.busy}
        onPress={undo}
      />
    </>
  );
}
