import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';

test('src holds exactly the five layers', () => {
  const folders = readdirSync('src', { withFileTypes: true }).filter((entry) => entry.isDirectory());
  expect(folders.map(({ name }) => name)).toEqual(['components', 'hooks', 'interfaces', 'models', 'pages']);
});
