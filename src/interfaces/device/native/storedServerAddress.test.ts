import { expect, it, vi } from 'vitest';
import { storedServerAddress } from './storedServerAddress';

vi.stubGlobal('localStorage', { getItem: () => 'https://typed.example.org' });

it('keeps to the address that the app was built with', () => {
  const address = storedServerAddress('https://clinic.example.org/');
  expect([address.get(), address.changeable]).toEqual(['https://clinic.example.org', false]);
});

it('otherwise uses the one that was typed', () => {
  const address = storedServerAddress(undefined);
  expect([address.get(), address.changeable]).toEqual(['https://typed.example.org', true]);
});

it('refuses a built-in address that is not HTTPS', () => {
  expect(() => storedServerAddress('http://clinic.example.org')).toThrow('https://');
});
