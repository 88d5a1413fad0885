// 50 characters of up to four bytes each stay under the 255 bytes that a file name may take.
const MAX_NAME_LENGTH = 50;

/** A title as a file name, in its own script, without what a file system or a file URL would trip on. */
export function fileNameFor(title: string, extension: string): string {
  const safe = title
    // A file URL keeps square brackets as they are, and Android's parser then refuses it.
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%]/g, ' ')
    .replace(/\s+/g, ' ');
  const name = [...safe]
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${name || 'story'}.${extension}`;
}
