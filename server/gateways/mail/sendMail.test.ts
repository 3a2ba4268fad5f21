import { pino } from 'pino';
import { afterAll, expect, test } from 'vitest';
import { startMailStandIn } from '../../demo/standIns/mail';
import { readSettings, type Environment } from '../../settings';
import { probeMail } from './probe';
import { mailTransport, sendMail } from './sendMail';

const smtp = await startMailStandIn();
afterAll(() => smtp.close());

const MAIL = {
  to: 'jose@clinic.example',
  subject: 'Clínica: hello',
  text: `See https://x.example/#${'a'.repeat(120)}`,
};

function platformWith(environment: Environment, logged: string[] = []): Parameters<typeof sendMail>[0] {
  const log = pino({}, { write: (line) => void logged.push(line) });
  return { settings: readSettings(environment), publicUrl: 'https://practice.example', log };
}

test('a message arrives with its accents and its long link whole', async () => {
  expect(await sendMail(platformWith(smtp.settings), MAIL)).toBe(true);
  expect(smtp.inbox.at(-1)?.subject).toBe(MAIL.subject);
  expect(smtp.linkFor(MAIL.to)).toBe(MAIL.text.slice(4));
});

test('a refusal is reported, and the log does not name the recipient', async () => {
  const logged: string[] = [];
  smtp.refusing = true;
  expect(await sendMail(platformWith(smtp.settings, logged), MAIL)).toBe(false);
  smtp.refusing = false;
  expect(logged.join()).toContain('mail was not sent');
  expect(logged.join()).not.toContain('jose');
});

test('beyond loopback TLS is required, whatever the address asks for', async () => {
  const { options } = await mailTransport('smtp://user:p%40ss@mail.example?ignoreTLS=true&requireTLS=false');
  expect(options).toMatchObject({ requireTLS: true, ignoreTLS: false, port: 587, auth: { pass: 'p@ss' } });
});

test('the probe tells a working server from a stopped one and from none', async () => {
  const stopped = await startMailStandIn();
  await stopped.close();
  const findings = await Promise.all(
    [smtp.settings, stopped.settings, {}].map((given) => probeMail(platformWith(given))),
  );
  expect(findings.map(({ state }) => state)).toEqual(['ok', 'failed', 'off']);
});
