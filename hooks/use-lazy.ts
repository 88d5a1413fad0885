import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

const RETRY_MS = 2000;

export interface Lazy<T> {
  state: StoreApi<{ module?: T; hasFailed: boolean }>;
  /** Never rejects: undefined when the part could not be had, as in a browser that has lost its server. */
  load(): Promise<T | undefined>;
}

export function lazyModule<T>(importModule: () => Promise<T>): Lazy<T> {
  const state: Lazy<T>['state'] = createStore(() => ({ hasFailed: false }));
  let loading: Promise<T | undefined> | undefined;
  const load = () =>
    (loading ??= Promise.resolve()
      .then(importModule)
      .then(
        (module) => {
          state.setState({ module, hasFailed: false });
          return module;
        },
        () => {
          loading = undefined;
          state.setState({ hasFailed: true });
          return undefined;
        },
      ));
  return { state, load };
}

/**
 * Undefined until the part is there, and asks for it again for as long as it is wanted. `React.lazy` would
 * hold its fallback for 300 ms, and would throw a failure at every later render.
 */
export function useLazy<T>(lazy: Lazy<T>): T | undefined {
  const module = useStore(lazy.state, (state) => state.module);
  useEffect(() => {
    if (module) return;
    void lazy.load();
    const retries = setInterval(lazy.load, RETRY_MS);
    return () => clearInterval(retries);
  }, [lazy, module]);
  return module;
}
