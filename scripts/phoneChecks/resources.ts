import { join } from 'node:path';

import { filesIn, found, read } from './files';

/** Each `@kind/name` and `R.kind.name` that the Android project uses must be in its res folder. */
export function resourceFaults(root: string): string[] {
  const files = filesIn(join(root, 'android/app/src'), /\.(xml|kt|png)$/);
  const sources = files.filter(path => !path.endsWith('.png'));
  const declared = new Set([
    ...files.map(path =>
      path.replace(/.*\/res\/([a-z]+).*\/(\w+)\.\w+/, '$1/$2'),
    ),
    ...sources
      .flatMap(path => found(read(path), /<(\w+ name="\w+)"/g))
      .map(entry => entry.replace(' name="', '/')),
  ]);
  return sources.flatMap(path =>
    found(read(path), /(?:@|\bR\.)([a-z]+[/.]\w+)/g)
      .map(used => used.replace('.', '/'))
      .filter(used => !declared.has(used))
      .map(used => `${path} uses @${used}, which does not exist`),
  );
}
