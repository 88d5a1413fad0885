import { useEffect, useState } from 'react';

export interface Lazy<T> {
  loaded?: T;
  load(): Promise<T>;
}

export function lazyModule<T>(importModule: () => Promise<T>): Lazy<T> {
  const lazy: Lazy<T> = { load: async () => (lazy.loaded ??= await importModule()) };
  return lazy;
}

/** Undefined until the module is there. `React.lazy` would hold its fallback for 300 ms. */
export function useLazy<T>(lazy: Lazy<T>): T | undefined {
  const [result, setResult] = useState<{ module?: T; error?: unknown }>({ module: lazy.loaded });
  useEffect(() => {
    if (result.module || result.error) return;
    lazy.load().then(
      (module) => setResult({ module }),
      (error: unknown) => setResult({ error }),
    );
  }, [lazy, result]);
  if (result.error) throw result.error;
  return result.module;
}
