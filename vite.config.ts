import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default defineConfig({
  plugins: [react(), compression({ algorithms: ['gzip'] })],
  build: {
    outDir: 'dist/app',
    chunkSizeWarningLimit: 800,
    rolldownOptions: {
      // Ionic has no per-component imports for React; this drops the components that nothing uses.
      treeshake: { moduleSideEffects: [{ test: /@ionic[\\/]core[\\/]components[\\/]/, sideEffects: false }] },
    },
  },
  // `npx vite` beside a running demo reloads screens as they are edited.
  server: {
    proxy: Object.fromEntries(
      ['/api', '/socket.io'].map((path) => [
        path,
        { target: process.env.DEMO_URL ?? 'http://localhost:8100', ws: true },
      ]),
    ),
  },
});
