// All that can be checked of the phone apps without Xcode or the Android SDK.
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { bundleFaults } from './phoneChecks/bundle';
import { read } from './phoneChecks/files';
import { moduleFaults } from './phoneChecks/modules';
import { resourceFaults } from './phoneChecks/resources';
import { syntaxFaults } from './phoneChecks/syntax';
import { xcodeFaults } from './phoneChecks/xcode';

const run = promisify(execFile);

const REACT_NATIVE = 'node_modules/.bin/react-native';
const SYSTEM = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMES = `node_modules/hermes-compiler/hermesc/${SYSTEM}-bin/hermesc`;

async function checkBundle(platform: string, out: string): Promise<string[]> {
  const bundle = join(out, `${platform}.js`);
  await run(REACT_NATIVE, [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in a release build, where Hermes makes minifying needless.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);
  await run(HERMES, ['-O', '-w', '-emit-binary', `-out=${bundle}.hbc`, bundle]);
  return bundleFaults(process.cwd(), JSON.parse(read(`${bundle}.map`)));
}

async function checkModules(out: string): Promise<string[]> {
  await run(REACT_NATIVE, ['codegen', '--platform=all', `--outputPath=${out}`]);
  return moduleFaults('.', out);
}

const CHECKS: Record<string, (out: string) => string[] | Promise<string[]>> = {
  'Swift, Kotlin, plists and manifests parse': () => syntaxFaults('.'),
  'Each iOS source is in its target': () => xcodeFaults('.'),
  'Each Android resource exists': () => resourceFaults('.'),
  'The native modules match codegen': checkModules,
  'The iOS bundle compiles to bytecode': out => checkBundle('ios', out),
  'The Android bundle compiles to bytecode': out => checkBundle('android', out),
};

async function main(): Promise<void> {
  const out = await mkdtemp(join(tmpdir(), 'denk-phones-'));
  const checking = Object.entries(CHECKS).map(async ([name, check]) => {
    const faults = await check(out);
    const verdict = faults.length > 0 ? 'FAILED' : 'ok';
    console.log([`${verdict}: ${name}`, ...faults].join('\n  '));
    if (faults.length > 0) process.exitCode = 1;
  });
  try {
    await Promise.all(checking);
  } finally {
    await rm(out, { recursive: true });
  }
}

main();
