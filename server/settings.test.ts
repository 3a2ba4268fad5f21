import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('an address beyond loopback needs a certificate or a declared proxy', () => {
  expect(() => readSettings({ HOST: '0.0.0.0' })).toThrow(/needs TLS/);
  expect(readSettings({ HOST: '0.0.0.0', TLS_PROXY: '127.0.0.1/32' }).HOST).toBe('0.0.0.0');
  expect(() => readSettings({ TLS_CERT_FILE: 'cert.pem' })).toThrow(/together/);
  expect(() => readSettings({ PUBLIC_URL: 'http://clinic.example' })).toThrow(/PUBLIC_URL/);
});

test.each([
  ['postgresql://u:p@db.example/practice?sslmode=disable', 'verify-full'],
  ['postgresql://u:p@localhost/practice?host=db.example', 'verify-full'],
  ['postgresql://u:p@127.0.0.1/practice', null],
  ['postgresql://u@localhost/practice?host=/run/postgresql', null],
])('%s connects with sslmode %s', (DATABASE_URL, mode) => {
  expect(new URL(readSettings({ DATABASE_URL }).DATABASE_URL).searchParams.get('sslmode')).toBe(mode);
});
