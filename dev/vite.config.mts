import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their own browser builds as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react()],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // react-native-toast-message publishes JSX in .js files.
    rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } },
  },
  server: {
    host: '127.0.0.1',
    cors: false,
    // Leaves out the data folder, which only the device plugin serves.
    fs: { allow: ['.', '../src', '../assets', '../node_modules', '../package.json'] },
    warmup: { clientFiles: ['./browser/main.tsx'] },
  },
});
