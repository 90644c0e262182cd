import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

const WORKLET_SOURCE =
  /react-native-(reanimated|worklets|gesture-handler)|'worklet'/;

/** Gives worklets their closures, as Metro does, and compiles the one library that ships raw JSX. */
const metroParity = {
  name: 'metro-parity',
  enforce: 'pre',
  transform: {
    filter: { id: /\.[jt]sx?$/ },
    async handler(source, filename) {
      const needed = filename.includes('/node_modules/')
        ? filename.includes('/react-native-qrcode-svg/')
        : WORKLET_SOURCE.test(source);
      if (!needed) {
        return null;
      }
      const { code, map } = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
        overrides: [
          {
            exclude: /\.ts$/,
            plugins: [
              ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
            ],
          },
        ],
      });
      return { code, map };
    },
  },
};

const offline = VitePWA({
  injectRegister: 'script-defer',
  manifest: false,
  workbox: {
    globPatterns: ['**/*.{html,js,css,ttf,wasm,svg}'],
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    navigateFallback: 'index.html',
    // The server fills this in, here and in the page, so a new setting renews the stored page.
    manifestTransforms: [
      entries => ({
        manifest: entries.map(entry =>
          entry.url === 'index.html'
            ? { ...entry, revision: `${entry.revision}__SENTRY_DSN__` }
            : entry,
        ),
      }),
    ],
    clientsClaim: true,
    skipWaiting: true,
    runtimeCaching: [
      {
        urlPattern: /\/app\/atlas\/atlas\.json/,
        handler: 'NetworkFirst',
        options: { cacheName: 'atlas', networkTimeoutSeconds: 2 },
      },
      {
        urlPattern: /\/app\/atlas\//,
        handler: 'CacheFirst',
        options: { cacheName: 'atlas' },
      },
    ],
  },
});

export default defineConfig({
  root: import.meta.dirname,
  base: '/app/',
  publicDir: '../src/generated/public',
  plugins: [metroParity, react(), offline],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ['.web', ''].flatMap(platform =>
      ['.tsx', '.ts', '.mjs', '.js'].map(type => platform + type),
    ),
  },
  build: {
    outDir: '../../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 3000,
  },
});
