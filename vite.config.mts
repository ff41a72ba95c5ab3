import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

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

export default defineConfig(({ mode }) => ({
  root: 'web',
  base: '/app/',
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  worker: { format: 'es' },
  build: { outDir: '../dist/web', emptyOutDir: true },
  plugins: [
    react(),
    VitePWA({
      injectRegister: 'script-defer',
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
        clientsClaim: true,
      },
    }),
  ],
}));
