import { defineConfig } from 'vite';

import manifest from './package.json' with { type: 'json' };

export default defineConfig({
  publicDir: false,
  // What core/ imports is bundled, so a host installs the server's own packages alone.
  ssr: { noExternal: true, external: Object.keys(manifest.dependencies) },
  build: {
    ssr: 'server/src/main.ts',
    outDir: 'dist/server',
    target: 'node20',
    rolldownOptions: { output: { entryFileNames: 'main.mjs' } },
  },
});
