import { strFromU8, strToU8 } from 'fflate';

import type { Bytes } from '@/types/exchange';

export const toDataUri = (bytes: Bytes, type: string) =>
  `data:${type};base64,${btoa(strFromU8(bytes, true))}`;

/** Null when it is not a well-formed data URI. */
export function fromDataUri(uri: string): Bytes | null {
  const head = /^\s*data:[^,]*,/i.exec(uri)?.[0];
  if (!head) return null;
  try {
    // A drawing that is given as it is may hold a bare percent sign.
    const body = uri.slice(head.length).replace(/(?:%[\da-f]{2})+/gi, decodeURIComponent);
    return new Uint8Array(/;\s*base64,$/i.test(head) ? strToU8(atob(body), true) : strToU8(body));
  } catch {
    return null;
  }
}
