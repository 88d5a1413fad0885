import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { DEFAULT_SETTINGS } from '@/types/settings';
import { slotsOf } from '@/rules/story/story';
import { maskSettingsOf } from '@/rules/visibility/visibility';
import type { AppState } from '@/store/app-state';
import type { App } from '@/store/create-app';
import type { Style } from '@/types/story';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it');
  return app;
}

export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(useApp().state, select);
}

// Every card reads these two, and a context costs it far less than a subscription.
export const EditingContext = createContext(false);
export const MaskSettingsContext = createContext(maskSettingsOf(DEFAULT_SETTINGS));

export const useEditing = () => use(EditingContext);
export const useMaskSettings = () => use(MaskSettingsContext);
export const useSettings = () => useAppState((state) => state.settings);
export const useScanFocus = (id: string | undefined) => useAppState((state) => state.scanFocus === id);
export const useSlots = (style: Style) => useAppState(useShallow(({ stories }) => slotsOf(stories, style)));
