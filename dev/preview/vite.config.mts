import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {createSummaryFaultsPlugin} from './summaryFaultsPlugin.mts';

const previewPort = Number(process.env.PREVIEW_PORT || 5173);
const serverPort = Number(process.env.PORT || 8787);

// React Native libraries publish their browser code in `.web.*` files.
const baseExtensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [
  ...baseExtensions.map(extension => `.web${extension}`),
  ...baseExtensions,
];

export default defineConfig({
  root: import.meta.dirname,
  // One cache for each port, so the browser tests can run beside `npm run dev`.
  cacheDir: `../../node_modules/.vite/preview-${previewPort}`,
  clearScreen: false,
  plugins: [react(), createSummaryFaultsPlugin()],
  define: {__DEV__: 'true', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      // react-native-toast-message publishes JSX in `.js` files.
      moduleTypes: {'.js': 'jsx'},
    },
  },
  server: {
    host: '127.0.0.1',
    port: previewPort,
    proxy: {'/v1': `http://127.0.0.1:${serverPort}`},
  },
});
