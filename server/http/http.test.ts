import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from 'node:tls';
import selfsigned from 'selfsigned';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { getHealth, getSystemStatus } from '../../src/interfaces/contract/operations';
import { listUsers } from '../../src/interfaces/contract/users';
import { checkCertificate } from '../features/operations/checks/installation';
import { startTestServer } from '../testing/server';

const probe = createServer().listen(0, '127.0.0.1');
await once(probe, 'listening');
const metricsPort = probe.address().port;
probe.close();

const server = await startTestServer({
  standIns: ['nppes', 'mail'],
  settings: { REQUESTS_PER_MINUTE: '60', METRICS_PORT: String(metricsPort) },
});
afterAll(server.close);
const { staff, provider, provider2, admin } = await server.newPractice();

async function post(body: string, type = 'application/json') {
  const headers = { authorization: `Bearer ${staff.token}`, 'content-type': type };
  const response = await fetch(`${server.url}/api/patients`, { method: 'POST', headers, body });
  return [response.status, (await response.json()).message];
}

test('bodies past the limits, or not JSON, are refused with the cause', async () => {
  expect(await post(JSON.stringify({ first_name: 'x'.repeat(300_000) }))).toEqual([
    413,
    'The request is too large',
  ]);
  expect(await post('['.repeat(100_000) + ']'.repeat(100_000))).toEqual([
    400,
    'The body is nested over 16 deep',
  ]);
  expect(await post('{"first_name": Rivera')).toEqual([400, 'The body is not valid JSON']);
  expect(await post('first_name=Ana', 'text/plain')).toEqual([415, 'Send the request as JSON']);
});

test("one person's rate limit does not touch a colleague at the same address", async () => {
  const statuses = [];
  for (let call = 0; call < 61; call++) statuses.push((await provider.attempt(listUsers)).status);
  expect(statuses.slice(-2)).toEqual([200, 429]);
  expect((await provider2.attempt(listUsers)).status).toBe(200);
});

test('replies carry the security headers and are never cached', async () => {
  const { headers } = await server.anonymous.attempt(listUsers);
  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('strict-transport-security')).toMatch(/max-age=31536000/);
  expect(headers.get('content-security-policy')).toMatch(/default-src 'self'.*frame-ancestors 'none'/);
});

test("the phone apps' origins are accepted, no others, and an old app is told so", async () => {
  const from = (origin, version = '1.0.0') =>
    server.anonymous.attempt(getHealth, { headers: { origin, 'x-app-version': version } });
  const allowed = async (origin) => (await from(origin)).headers.get('access-control-allow-origin');
  expect(
    await Promise.all(['capacitor://localhost', 'https://localhost', 'https://other.example'].map(allowed)),
  ).toEqual(['capacitor://localhost', 'https://localhost', null]);
  expect(await from('https://localhost', '0.9.12')).toMatchObject({
    status: 426,
    body: { code: 'app_too_old' },
  });
});

test('logs and metrics name the route and the request, never what was searched for', async () => {
  const search = await fetch(`${server.url}/api/patients?q=Zebrowski`, {
    headers: { authorization: `Bearer ${staff.token}` },
  });
  await fetch(`${server.url}/api/Zebrowski?q=Zebrowski`);
  await fetch(`${server.url}/api/patients/%zzZebrowski`);
  await expect.poll(() => server.logged.join('')).toContain(search.headers.get('x-request-id'));
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();

  expect(metrics).toContain('route="/api/patients"');
  expect(metrics).toContain('practice_database_up 1');
  expect(server.logged.join('') + metrics).not.toMatch(/Zebrowski|Bearer/);
});

test('the OpenAPI document describes the contract', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  expect(Object.keys(paths['/api/prescriptions/{id}/approve'].post.responses)).toEqual(
    expect.arrayContaining(['200', '403', '409']),
  );
});

test('the status names each service, and a stuck job', async () => {
  await server.platform.jobs.boss.createQueue('unattended');
  await server.platform.jobs.boss.send('unattended', {}, { startAfter: new Date(Date.now() - 3_600_000) });
  const { checks, stuck_jobs } = await admin.call(getSystemStatus);

  expect(stuck_jobs).toEqual([{ name: 'unattended', overdue: 1, failed: 0 }]);
  expect(Object.fromEntries(checks.map(({ name, state }) => [name, state]))).toMatchObject({
    Keys: 'ok',
    Mail: 'ok',
    'NPI registry': 'ok',
    Push: 'off',
    Pharmacy: 'off',
    'Background jobs': 'warning',
  });
});

test('a renewed certificate is served without a restart', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'practice-tls-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const settings = { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') };
  async function issue(organisation) {
    const subject = [
      { name: 'commonName', value: 'localhost' },
      { name: 'organizationName', value: organisation },
    ];
    const { cert, private: key } = await selfsigned.generate(subject, { keyType: 'ec', algorithm: 'sha256' });
    writeFileSync(settings.TLS_KEY_FILE, key);
    writeFileSync(settings.TLS_CERT_FILE, cert);
  }
  await issue('First');
  const secure = await startTestServer({ settings });
  onTestFinished(secure.close);
  async function served() {
    const socket = connect({
      host: '127.0.0.1',
      port: Number(new URL(secure.url).port),
      rejectUnauthorized: false,
    });
    await once(socket, 'secureConnect');
    const { subject } = socket.getPeerCertificate();
    socket.destroy();
    return subject.O;
  }

  expect(await served()).toBe('First');
  await issue('Second');
  await expect.poll(served).toBe('Second');
  expect(checkCertificate(secure.platform).state).toBe('ok');
  expect(checkCertificate(secure.platform, Date.now() + 400 * 86_400_000).detail).toBe('It has expired');
});
