import { join } from 'node:path';

import { filesIn, found, read } from './files';

function textOf(folder: string, name: RegExp): string {
  return filesIn(folder, name).map(read).join('\n');
}

function missing(wanted: string[], present: string[]): string[] {
  return wanted.filter(entry => !present.includes(entry));
}

function objectiveCMethods(text: string): string[] {
  return found(text, /- \(void\)([^;{]+\)reject)/g).map(method =>
    method.replace(/\s+/g, ' '),
  );
}

/** `name(types)`, alike for Java's `(String photo)` and Kotlin's `(photo: String)`. */
function jvmMethods(text: string, pattern: RegExp): string[] {
  return found(text, pattern).map(method =>
    method.replace(/\w+: | \w+(?=[,)])|\s/g, '').toLowerCase(),
  );
}

/** Holds our TurboModules against what codegen made of their specs in `generated`. */
export function moduleFaults(root: string, generated: string): string[] {
  const bridges = textOf(join(root, 'ios'), /Module\.mm$/);
  const forIos = objectiveCMethods(
    textOf(join(generated, 'build/generated/ios'), /^DenkSpec\.h$/),
  );
  const forAndroid = jvmMethods(
    textOf(
      join(generated, 'android/app/build'),
      /^NativePageReaderSpec\.java$/,
    ),
    /abstract void (\w+\([^)]*\))/g,
  );
  if (forIos.length === 0 || forAndroid.length === 0)
    return ['Codegen made nothing of the specs'];

  const inKotlin = jvmMethods(
    textOf(join(root, 'android'), /Module\.kt$/),
    /override fun (\w+\([^)]*\))/g,
  );
  const sentToSwift = found(bridges, /\[Denk\w+ ([^;]+)\];/g).map(call =>
    found(call.replace(/\[.*?\]/g, ''), /(\w+:)/g).join(''),
  );
  const inSwift = found(
    textOf(join(root, 'ios'), /\.swift$/),
    /@objc\((.+)\)/g,
  );
  return [
    ...missing(forIos, objectiveCMethods(bridges)).map(
      method => `No iOS module has ${method}`,
    ),
    ...missing(sentToSwift, inSwift).map(
      selector => `No Swift class answers ${selector}`,
    ),
    ...missing(forAndroid, inKotlin).map(
      method => `No Android module has ${method}`,
    ),
  ];
}
