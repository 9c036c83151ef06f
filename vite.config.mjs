import { defineConfig } from 'vite';

// Libraries ship their own browser builds as .web files.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];

export default defineConfig({
  root: `${import.meta.dirname}/dev/preview`,
  cacheDir: `${import.meta.dirname}/node_modules/.vite`,
  define: { global: 'globalThis' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
  server: { host: '127.0.0.1' },
});
