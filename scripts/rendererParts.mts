import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/**
 * Runs react-native-web's own Babel plugin, so that a file imports only the
 * parts it uses. Otherwise one library that requires the whole renderer, as
 * the code field's does, puts all of it in the first download.
 */
export function rendererParts(): Plugin {
  return {
    name: 'renderer-parts',
    apply: 'build',
    transform: {
      filter: { code: /from ['"]react-native['"]/ },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-web'],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
