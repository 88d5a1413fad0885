import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { autolinking, read, ROOT, run, scratch } from './scratch';

const PLATFORMS = ['android', 'ios'];
const HERMES_MAGIC = 'c61fbc03c103191f';

/** The Hermes compiler is not built for Linux on Arm. */
export const CAN_COMPILE = process.platform !== 'linux' || process.arch === 'x64';

export function checkBundles() {
  // Metro needs the real node_modules, so this runs in place and writes to the scratch folder.
  const output = path.join(scratch, 'bundles');
  const options = [...PLATFORMS.flatMap((name) => ['-p', name]), ...(CAN_COMPILE ? [] : ['--no-bytecode'])];
  run(ROOT, 'expo', 'export', ...options, '--output-dir', output);
  const { fileMetadata } = JSON.parse(read('bundles/metadata.json')) as {
    fileMetadata: Record<string, { bundle: string }>;
  };
  assert.deepEqual(Object.keys(fileMetadata).sort(), PLATFORMS);
  for (const { bundle } of Object.values(fileMetadata)) {
    const magic = fs.readFileSync(path.join(output, bundle)).toString('hex', 0, HERMES_MAGIC.length / 2);
    assert.equal(magic === HERMES_MAGIC, CAN_COMPILE, `${bundle} is Hermes bytecode`);
  }
}

/** The parser marks what it cannot read as an error, and stands an empty node in for what is missing. */
function syntaxErrors(language: string, folders: string[]) {
  const rule = { any: [{ kind: 'ERROR' }, { kind: 'source_file', has: { regex: '^$', stopBy: 'end' } }] };
  const rules = JSON.stringify({ id: 'syntax', language, rule });
  const found = run(
    scratch,
    'ast-grep',
    'scan',
    '--inline-rules',
    rules,
    '--no-ignore',
    'vcs',
    '--json',
    ...folders,
  );
  const matches = JSON.parse(found) as { file: string; range: { start: { line: number } } }[];
  return matches.map(({ file, range }) => `${file}:${range.start.line + 1}`);
}

/** Our own modules, and the app's files as the config plugins have rewritten them. */
export function checkSyntax() {
  for (const [language, extension] of Object.entries({ swift: 'swift', kotlin: 'kt' })) {
    const broken = `broken.${extension}`;
    fs.writeFileSync(path.join(scratch, broken), 'class Broken { var total = sum(1, 2 }');
    assert.notDeepEqual(syntaxErrors(language, [broken]), [], `the check finds a fault in ${language}`);
    assert.deepEqual(syntaxErrors(language, ['modules', ...PLATFORMS]), []);
  }
}

export function checkAutolinking() {
  for (const platform of ['apple', 'android']) {
    const linked = autolinking('resolve', platform);
    assert.match(linked, /DeviceBackupModule/);
    assert.match(linked, /ExpoKeyEventModule/);
  }
}
