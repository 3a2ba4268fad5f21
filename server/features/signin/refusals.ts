import { AppError } from '../../../src/models/common/errors';

function wrong(status: number, code: string, field: string, message: string): AppError {
  return new AppError(status, code, message, { [field]: message });
}

// Once signed in, a wrong answer is a 400: clients take a 401 to mean that their token has expired.

export function wrongPassword(): AppError {
  return wrong(400, 'wrong_password', 'password', 'That password is not right');
}

export function wrongCode(status: 400 | 401 = 400, field = 'code'): AppError {
  return wrong(status, 'wrong_code', field, 'That code is wrong or has been used. Try the next one.');
}

export function wrongBiometric(): AppError {
  return wrong(400, 'biometric_failed', 'assertion', 'The biometric check could not be verified');
}

export function staleBiometric(): AppError {
  return wrong(400, 'biometric_expired', 'assertion', 'The biometric check has expired. Do it again.');
}

export function sessionEnded(): AppError {
  return new AppError(401, 'session_ended', 'Sign in to continue');
}

export function linkExpired(): AppError {
  return new AppError(410, 'link_expired', 'This link has expired or has already been used');
}
