import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const POSTGRES_ONLY = '**/*.pg.test.ts';
const SAMPLE_DATA = '**/*.sample.test.ts';

function suite(
  name: string,
  include: string[],
  exclude: string[],
  database = true,
): TestProjectInlineConfiguration {
  const globalSetup = database ? ['server/testing/globalSetup.ts'] : [];
  return {
    test: {
      name,
      include,
      exclude,
      globalSetup,
      // Loading the server again for each file would take longer than the tests. Each file has its own database.
      isolate: false,
      testTimeout: 60_000,
      hookTimeout: 60_000,
      expect: { poll: { timeout: 20_000 } },
    },
  };
}

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      suite('models', ['src/**/*.test.{ts,tsx}', 'scripts/**/*.test.ts'], [SAMPLE_DATA], false),
      suite('pglite', ['server/**/*.test.ts'], [POSTGRES_ONLY, SAMPLE_DATA]),
      suite('postgres', ['server/**/*.test.ts'], [SAMPLE_DATA]),
      suite('samples', [`{src,server}/${SAMPLE_DATA}`], []),
    ],
  },
});
