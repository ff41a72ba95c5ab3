import { resolve } from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

import { precompress } from './scripts/precompress.mts';
import { rendererParts } from './scripts/rendererParts.mts';

// React Native libraries ship their browser halves as `.web` files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// The reader is large, so it is fetched on first use and kept from then on.
const READER = 'assets/reader';

export default defineConfig(({ mode }) => ({
  root: 'web',
  base: '/app/',
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions } },
    // Vite does not look inside workers, and would reload the page on meeting these.
    include: ['tesseract.js', 'pdfjs-dist/legacy/build/pdf.mjs'],
  },
  worker: {
    format: 'es',
    rolldownOptions: {
      output: {
        entryFileNames: `${READER}/[name]-[hash].js`,
        chunkFileNames: `${READER}/[name]-[hash].js`,
        // tesseract.js asks a folder for a model by its own name.
        assetFileNames: `${READER}/[hash]/[name][extname]`,
      },
    },
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // Inlined, the pictures of a header that is never shown would be in the first download.
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    rolldownOptions: {
      input: ['index.html', 'reader.html'].map(page =>
        resolve(import.meta.dirname, 'web', page),
      ),
    },
  },
  plugins: [
    react(),
    rendererParts(),
    VitePWA({
      injectRegister: false,
      manifest: {
        name: 'Denk',
        short_name: 'Denk',
        description: 'Liste diyetisyeninizden, seçim sizden.',
        lang: 'tr',
        theme_color: '#f7faf8',
        background_color: '#f7faf8',
        icons: [
          { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
          {
            src: 'icon-512.png',
            sizes: '512x512',
            type: 'image/png',
            purpose: 'maskable',
          },
        ],
      },
      workbox: {
        globPatterns: ['**/*.{js,css,html,woff2,png,svg}'],
        globIgnores: [`${READER}/**`],
        runtimeCaching: [
          {
            urlPattern: new RegExp(`/${READER}/`),
            handler: 'CacheFirst',
            options: {
              cacheName: 'reader',
              expiration: { maxEntries: 20 },
              matchOptions: { ignoreVary: true },
            },
          },
        ],
        clientsClaim: true,
      },
    }),
    precompress(),
  ],
}));
