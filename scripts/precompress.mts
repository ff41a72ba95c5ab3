import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import type { Plugin } from 'vite';

const COMPRESSIBLE =
  /\.(m?js|css|html|svg|json|webmanifest|wasm|traineddata|ttf|pfb)$/;
/** Brotli's best takes seconds a megabyte, too long for the reader's files. */
const BEST_UP_TO_BYTES = 1024 * 1024;

async function compress(file: string): Promise<void> {
  const plain = await readFile(file);
  const params = {
    [constants.BROTLI_PARAM_QUALITY]: plain.length <= BEST_UP_TO_BYTES ? 11 : 6,
  };
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(plain, { params }),
  );
  await writeFile(`${file}.gz`, await promisify(gzip)(plain));
}

/** Writes a brotli and a gzip copy beside each built file, for the server to send as they are. */
export function precompress(): Plugin {
  return {
    name: 'precompress',
    apply: 'build',
    closeBundle: {
      // After the service worker is written.
      order: 'post',
      async handler(failure) {
        if (failure) return;
        const { root, build } = this.environment.config;
        const folder = resolve(root, build.outDir);
        const names = await readdir(folder, { recursive: true });
        await Promise.all(
          names
            .filter(name => COMPRESSIBLE.test(name))
            .map(name => compress(join(folder, name))),
        );
      },
    },
  };
}
