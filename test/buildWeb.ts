import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Makes the production web build in a folder that lasts as long as this process. */
export function buildWeb(): string {
  const folder = mkdtempSync(join(tmpdir(), 'denk-web-'));
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  execFileSync(
    'npx',
    ['vite', 'build', '--outDir', folder, '--logLevel', 'error'],
    {
      stdio: 'inherit',
      env: { ...process.env, NODE_ENV: 'production' },
    },
  );
  return folder;
}
