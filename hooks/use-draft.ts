import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { itemIn } from '@/rules/drafts/items';
import { openDraftOf, type DraftsState } from '@/store/drafts/draft-shelf';
import type { Draft, FormScreen } from '@/types/draft';

import { useApp } from './use-app';
import { useRoutes } from './use-routes';

export function useDraftsState<T>(select: (state: DraftsState) => T): T {
  return useStore(useApp().drafts.store, select);
}

/** Part of the open draft. Undefined once it has closed. */
export function useDraft<T>(select: (draft: Draft) => T): T | undefined {
  return useDraftsState((state) => {
    const draft = openDraftOf(state);
    return draft && select(draft);
  });
}

export const useDraftItem = (itemId: string) => useDraft(({ now }) => itemIn(now.story, itemId));

/** Opens a form's draft. Every kind of Back then goes through the draft. */
export function useFormDraft(form: FormScreen) {
  const { drafts } = useApp();
  const routes = useRoutes();
  const open = useEffectEvent(() => drafts.open(form));

  useLayoutEffect(() => {
    const draftId = open();
    if (!draftId) routes.goBack();
    return () => drafts.putAside(draftId);
  }, [drafts, routes, form.params]);

  useEffect(
    () =>
      routes.addListener('beforeRemove', (event) => {
        if (!drafts.current()) return;
        event.preventDefault();
        drafts.back(() => routes.dispatch(event.data.action));
      }),
    [drafts, routes],
  );
}
