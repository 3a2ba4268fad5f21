import { expect, onTestFinished, test } from 'vitest';
import { startCommand } from '../testing/command';

test('Ctrl-C ends a demo that is still generating its patients', async () => {
  const demo = startCommand(['demo', '--postgres', '--patients', '1000000'], {});
  onTestFinished(() => void demo.child.kill('SIGKILL'));
  await demo.prints(/Generating 1,000,000 patients/);
  demo.child.kill('SIGINT');
  expect(await demo.exited).toBe(0);
  expect(demo.output()).not.toContain('ready');
});
