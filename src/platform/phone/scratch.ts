import { nanoid } from 'nanoid';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

/** Where Denk, the pickers, the scanner and the PDF writer put their copies. No backup holds it. */
const SCRATCH =
  Platform.OS === 'ios'
    ? Dirs.DocumentDir.replace(/Documents$/, 'tmp')
    : Dirs.CacheDir;

/** What the system's own parts keep open there. */
const IN_USE = /^(WebKit|WebView|http-cache|image_cache)$/;

/** The address of a file that does not exist yet, in a folder of its own. */
export async function scratchFile(name: string): Promise<string> {
  const folder = `${SCRATCH}/${nanoid()}`;
  await FileSystem.mkdir(folder);
  return `file://${folder}/${encodeURIComponent(name)}`;
}

/** Deletes a temporary copy. A picker may hand over the user's original, which is left alone. */
export async function discard(uri: string): Promise<void> {
  if (!uri.startsWith('file://') || !uri.includes(`${SCRATCH}/`)) return;
  // It is gone already, or the next launch takes it.
  await FileSystem.unlink(uri).catch(() => undefined);
}

/** Deletes what a crash, or a share still under way at the last exit, left behind. */
export async function sweepScratch(): Promise<void> {
  const names = await FileSystem.ls(SCRATCH);
  await Promise.allSettled(
    names
      .filter(name => !IN_USE.test(name))
      .map(name => FileSystem.unlink(`${SCRATCH}/${name}`)),
  );
}
