import { defineConfig } from 'vite';

export default defineConfig({
  publicDir: false,
  // As hundreds of separate modules, most of them unused, these cost 10 MB. None has dependencies of its own.
  ssr: { noExternal: ['bowser', 'es-toolkit', 'helmet', 'jose', 'kysely', 'lru-cache', 'zod'] },
  build: {
    ssr: 'server/cli/main.ts',
    target: 'node20',
    outDir: 'dist',
    // The app's build shares the folder.
    emptyOutDir: false,
    rolldownOptions: { output: { entryFileNames: 'cli.js', chunkFileNames: 'server/[name].js' } },
  },
});
