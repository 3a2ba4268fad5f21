import { TOTP, URI } from 'otpauth';
import { expect, test } from 'vitest';
import { authenticatorKey, newPassword, newPin, oneTimeCode, signInCode } from './secrets';
import { enrolmentLink, secondsToNextCode } from './totp';

test.each(['short one', 'aaaaaaaaaaaaaa', '123456789012', 'Password1234!', 'qwertyuiop12'])(
  '"%s" is refused as a password',
  (password) => {
    expect(newPassword.safeParse(password).success).toBe(false);
  },
);

test.each([' lantern orchard bicycle ', 'T7#kq-9vXw2$', 'синий дом у реки', '8305-1947-2266'])(
  '"%s" is kept as typed',
  (password) => {
    expect(newPassword.parse(password)).toBe(password);
  },
);

test('a PIN has six digits that are neither a run nor all the same', () => {
  const sound = ['402917', '12345', '1234567', '123456', '654321', '777777', '40291a'].filter(
    (pin) => newPin.safeParse(pin).success,
  );
  expect(sound).toEqual(['402917']);
});

test('codes and keys are read as people paste them', () => {
  expect(oneTimeCode.parse(' 012 345')).toBe('012345');
  expect(signInCode.parse('abcd-efgh-ijkl-2345')).toBe('ABCDEFGHIJKL2345');
  expect(oneTimeCode.safeParse('ABCD-EFGH-IJKL-2345').success).toBe(false);
  expect(authenticatorKey.parse('jbsw y3dp ehpk 3pxp==')).toBe('JBSWY3DPEHPK3PXP');
});

test("an authenticator that reads the enrolment link gives RFC 6238's sample code", () => {
  const read = URI.parse(enrolmentLink('GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ', 'a+b@example.com')) as TOTP;
  expect(read.label).toBe('a+b@example.com');
  expect(read.generate({ timestamp: 59_000 })).toBe('287082');
  expect(secondsToNextCode(59_000)).toBe(1);
});
