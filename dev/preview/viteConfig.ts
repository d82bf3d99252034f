import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

const root = import.meta.dirname;
/** `.web.js` lets drawing libraries find their own web builds. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export const previewEntries = { 'index.html': ['/'], 'phone.html': ['/phone'] };

export const previewViteConfig = {
  configFile: false,
  root,
  base: '/preview/',
  plugins: [react()],
  define: { global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: {
    rolldownOptions: { input: Object.keys(previewEntries).map((file) => join(root, file)) },
  },
} satisfies InlineConfig;
