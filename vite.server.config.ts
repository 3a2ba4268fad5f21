import { defineConfig } from 'vite';

export default defineConfig({
  publicDir: false,
  build: {
    ssr: 'server/cli/main.ts',
    target: 'node20',
    outDir: 'dist',
    // The app's build shares the folder.
    emptyOutDir: false,
    rolldownOptions: { output: { entryFileNames: 'cli.js', chunkFileNames: 'server/[name].js' } },
  },
});
