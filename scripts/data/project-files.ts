import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const HERE = dirname(fileURLToPath(import.meta.url));

export function projectPath(path: string): string {
  return join(HERE, '../..', path);
}

export function writeProjectFile(path: string, content: string | Buffer): void {
  mkdirSync(dirname(projectPath(path)), { recursive: true });
  writeFileSync(projectPath(path), content);
}

/** Writes JSON as Prettier would, so that a rebuild passes the format check. */
export function writeProjectJson(path: string, value: object): void {
  writeProjectFile(path, `${JSON.stringify(value, null, 2)}\n`);
}

export function readPackageFile(path: string): string {
  return readFileSync(join(HERE, 'node_modules', path), 'utf8');
}
