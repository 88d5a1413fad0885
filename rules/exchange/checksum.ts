import { buf } from 'crc-32';

/** The CRC-32 that a zip holds for each entry. */
export const checksum = (bytes: Uint8Array) => buf(bytes) >>> 0;
