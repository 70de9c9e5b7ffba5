import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const require = createRequire(import.meta.url);
const fromRoot = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx']
  .map(extension => `.web${extension}`)
  .concat('.tsx', '.ts', '.mjs', '.js', '.jsx', '.json');

/** Without this, animated styles and gesture callbacks silently freeze. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: `${fromRoot('src')}/**`, code: /react-native-(reanimated|gesture-handler)/ },
    async handler(source, filename) {
      const { code, map } = await require('@babel/core').transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
      });
      return { code, map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: fromRoot('web'),
  cacheDir: fromRoot('.out/vite'),
  plugins: [worklets],
  define: { __DEV__: mode !== 'production', global: 'globalThis' },
  resolve: { extensions, alias: { '@': fromRoot('src'), 'react-native': 'react-native-web' } },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  oxc: { jsx: { runtime: 'automatic' } },
  build: {
    outDir: fromRoot('.out/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    // The app is served from this machine, so one large file costs nothing.
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      // glTF-Transform names Node's modules for a reader that the app never uses.
      external: /^node:/,
      // "use client" in the libraries means nothing without a server.
      onLog: (level, log, report) => log.code !== 'MODULE_LEVEL_DIRECTIVE' && report(level, log),
    },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
}));
