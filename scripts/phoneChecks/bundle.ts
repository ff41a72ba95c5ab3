import { relative } from 'node:path';

import { found } from './files';

export type SourceMap = { sources: string[]; sourcesContent: string[] };

const NOT_FOR_PHONES =
  /^(dev|test|bench|scripts|server|web|src\/platform\/web)\/|\.test\.tsx?$/;

/** Browsers and Node have these, so neither the type checker nor a test misses them. */
const NOT_ON_PHONES =
  /(\bstructuredClone\(|\bcrypto\.(?:randomUUID|subtle)|\bIntl\.(?:ListFormat|PluralRules|RelativeTimeFormat|Segmenter)|\.throwIfAborted\(|\bAbortSignal\.\w+\(|\.toSorted\(|\bnew (?:TextDecoder|DOMException)\b|\b(?:localStorage|sessionStorage|document|navigator)\.\w+)/g;

export function bundleFaults(
  root: string,
  { sources, sourcesContent }: SourceMap,
): string[] {
  return sources.flatMap((source, index) => {
    const path = relative(root, source);
    if (path.includes('node_modules/')) return [];
    if (NOT_FOR_PHONES.test(path)) return `${path} is in a release bundle`;
    return found(sourcesContent[index] ?? '', NOT_ON_PHONES).map(
      call => `${path} uses ${call}, which a phone may lack`,
    );
  });
}
