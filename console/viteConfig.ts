import { join } from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { webAssetBase, webEntries } from './webEntries';

const root = import.meta.dirname;

export const consoleViteConfig = {
  configFile: false,
  root,
  base: webAssetBase,
  plugins: [react()],
  build: { rolldownOptions: { input: Object.keys(webEntries).map((file) => join(root, file)) } },
} satisfies InlineConfig;
