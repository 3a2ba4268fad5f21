import { expect, test } from 'vitest';
import { parsePlace } from './pharmacyInput';

test.each([
  ['01970', { postal_code: '01970' }],
  ['01970-1234', { postal_code: '01970' }],
  ['Salem, MA', { city: 'Salem', state: 'MA' }],
  ['san luis obispo ca', { city: 'san luis obispo', state: 'CA' }],
  ['Albany, New York', { city: 'Albany', state: 'NY' }],
  ['0197', null],
  ['MA', null],
  ['Salem', null],
])('%j is the place %j', (typed, place) => expect(parsePlace(typed)).toEqual(place));
