import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { viewingOf } from '@/rules/visibility';
import type { AppState } from '@/store/app-state';
import type { App } from '@/store/create-app';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}

export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(useApp().state, select);
}

export const useEditing = () => useAppState((state) => state.editing);
export const useSettings = () => useAppState((state) => state.settings);
export function useViewing() {
  const showEverything = useAppState((state) => state.showEverything);
  return viewingOf(useSettings(), showEverything);
}
export const useScanFocus = (id: string | undefined) => useAppState((state) => state.scanFocus === id);
