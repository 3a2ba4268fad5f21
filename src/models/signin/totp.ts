/** Codes are standard TOTP: SHA-1, six digits, thirty seconds. */
const STEP_SECONDS = 30;
const ISSUER = 'Provider Practice';

export function stepAt(now: number): number {
  return Math.floor(now / 1000 / STEP_SECONDS);
}

/** The steps whose codes count now, likeliest first. Its neighbours allow for a clock that drifts. */
export function acceptedSteps(now: number): number[] {
  const step = stepAt(now);
  return [step, step + 1, step - 1];
}

export function secondsToNextCode(now: number): number {
  return STEP_SECONDS - (Math.floor(now / 1000) % STEP_SECONDS);
}

/** What the enrolment QR code holds; on a phone the same address opens the authenticator app. */
export function enrolmentLink(secret: string, email: string): string {
  const issuer = encodeURIComponent(ISSUER);
  const account = `${issuer}:${encodeURIComponent(email)}`;
  return `otpauth://totp/${account}?secret=${secret}&issuer=${issuer}&algorithm=SHA1&digits=6&period=${STEP_SECONDS}`;
}
