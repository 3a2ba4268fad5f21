import { expect, it } from 'vitest';
import { serverOrigin } from './serverOrigin';

it.each([
  [' Clinic.example.org ', 'https://clinic.example.org'],
  ['clinic.example.org:8443', 'https://clinic.example.org:8443'],
  ['https://clinic.example.org/invitation#token', 'https://clinic.example.org'],
])('reads %s', (typed, origin) => {
  expect(serverOrigin.parse(typed)).toBe(origin);
});

it.each([
  '',
  'http://clinic.example.org',
  'ftp://clinic.example.org',
  'my clinic',
  'ana@clinic.example.org',
  'https://',
])('refuses "%s"', (typed) => {
  expect(serverOrigin.safeParse(typed).success).toBe(false);
});
