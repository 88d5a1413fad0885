export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
export const DIRECTORY_ENTRY = { signature: 0x02014b50, length: 46 };
export const END_RECORD = { signature: 0x06054b50, length: 22 };

export const STORED = 0;
export const DEFLATED = 8;

export const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
