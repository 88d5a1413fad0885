import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { patched, without } from '@/rules/story/story-edits';

import { useApp, useAppState } from './use-app';

const NO_STEPS: object[] = [];

/**
 * A form's unsaved changes, laid over what is saved. They live in the store, so locking keeps them,
 * and leaving the screen asks first.
 */
export function useDraft<Values extends object>(key: string, saved: Values) {
  const { t } = useTranslation();
  const app = useApp();
  const navigation = useNavigation();
  const steps = useAppState((state) => state.drafts[key] ?? NO_STEPS);
  const changes: Partial<Values> = Object.assign({}, ...steps);
  const values = patched(saved, changes);
  const setSteps = (update: (steps: object[]) => object[]) =>
    app.state.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: update(drafts[key] ?? []) } }));

  function discard() {
    app.media.discardAttachments(key);
    app.words.forgetPicks(key);
    app.state.setState(({ drafts }) => ({ drafts: without(drafts, key) }));
  }

  usePreventRemove(steps !== NO_STEPS, ({ data }) => {
    const leave = () => {
      discard();
      navigation.dispatch(data.action);
    };
    const { drafts, editing } = app.state.getState();
    if (!editing) return navigation.dispatch(data.action);
    if (!drafts[key] || values === saved) return leave();
    app.overlays.ask({
      title: t('draft.leaveTitle'),
      detail: t('draft.leaveDetail'),
      confirmLabel: t('draft.discard'),
      onConfirm: leave,
    });
  });

  function change<Name extends keyof Values>(field: Name, value: Values[Name]) {
    setSteps((earlier) => [...earlier, { [field]: value }]);
  }

  /** Typing on in the same field is one step. */
  function type(field: keyof Values & string, text: string) {
    setSteps((earlier) => [
      ...(field in (earlier.at(-1) ?? {}) ? earlier.slice(0, -1) : earlier),
      { [field]: text },
    ]);
  }

  const undo = () => setSteps((earlier) => earlier.slice(0, -1));

  return {
    values,
    changes,
    discard,
    change,
    type,
    /** Undefined when there is no unsaved change to take back. */
    undo: steps.length > 0 ? undo : undefined,
  };
}
