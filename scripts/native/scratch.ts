import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');
/** All that `expo prebuild` reads. */
const PROJECT_FILES = ['app.config.ts', 'package.json', 'assets/app', 'modules', 'plugins'];

export const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'check-native-'));
export const read = (file: string) => fs.readFileSync(path.join(scratch, file), 'utf8');

export function run(folder: string, ...command: string[]) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_GIT_STATUS: '1' };
  return execFileSync('npx', ['--no-install', ...command], { cwd: folder, env, encoding: 'utf8' });
}

export function generateProjects() {
  for (const name of PROJECT_FILES)
    fs.cpSync(path.join(ROOT, name), path.join(scratch, name), { recursive: true });
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'), 'junction');
  run(scratch, 'expo', 'prebuild', '--no-install');
}

export const autolinking = (command: string, platform: string) =>
  run(scratch, 'expo-modules-autolinking', command, '--platform', platform, '--json');
