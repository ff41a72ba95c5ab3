import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const BUILT = /^(Pods|build|\.gradle|\.cxx)$/;

/** Every file under a folder whose name matches, but for what a build leaves there. */
export function filesIn(folder: string, name: RegExp): string[] {
  return readdirSync(folder, { withFileTypes: true }).flatMap(entry => {
    const path = join(folder, entry.name);
    if (!entry.isDirectory()) return name.test(entry.name) ? path : [];
    return BUILT.test(entry.name) ? [] : filesIn(path, name);
  });
}

export function read(path: string): string {
  return readFileSync(path, 'utf8');
}

/** The first group of each match. */
export function found(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
