import { stylesBy } from './styles-by';

// Each takes `target` from `useMetrics`.
export const atLeastAsTall = stylesBy((minHeight: number) => ({ minHeight }));
export const atLeastAsWide = stylesBy((minWidth: number) => ({ minWidth }));
export const square = stylesBy((side: number) => ({ width: side, height: side }));
