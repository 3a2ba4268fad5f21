import fc from 'fast-check';
import { expect, it } from 'vitest';
import { crashReportOf } from './crashReport';

function thrown(name: string, message: string, stack: string): Error {
  return Object.assign(new Error(message), { name, stack });
}

it.each([
  [
    'Chromium',
    'TypeError: no dose for Ana Rivera\n    at sign (https://localhost/assets/index-a1.js:12:345)',
  ],
  ['WebKit', 'sign@capacitor://localhost/assets/index-a1.js:12:345'],
])('keeps the type and the code positions of a %s error', (_, stack) => {
  expect(crashReportOf(thrown('TypeError', 'no dose for Ana Rivera', stack))).toEqual({
    message: 'TypeError',
    stacktrace: [{ fileName: 'index-a1.js', lineNumber: 12, functionName: 'column 345' }],
  });
});

it('sends nothing of a message, a name, an address or a thrown value', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (before, after) => {
      const text = `${before}Rivera${after}\n at /assets/Rivera.js:1:1`;
      const stack = `Error: ${text}\n at Rivera (https://localhost/patients?q=Rivera:1:2)`;
      for (const error of [thrown('RiveraError', text, stack), text, { message: text }])
        expect(JSON.stringify(crashReportOf(error))).not.toContain('Rivera');
    }),
    { seed: 8 },
  );
});
