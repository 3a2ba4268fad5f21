import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// The package finds itself by name, which holds for the source, the bundle and an installed copy.
const require = createRequire(import.meta.url);
const manifest = require.resolve('provider-practice-platform/package.json');

export const VERSION = (require(manifest) as { version: string }).version;
export const MIGRATIONS_DIR = join(dirname(manifest), 'server/db/migrations');
export const APP_DIR = join(dirname(manifest), 'dist/app');
