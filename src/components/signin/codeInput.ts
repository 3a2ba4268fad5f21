import './code.css';

/** What every field for a one-time code has in common. */
export const CODE_INPUT = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  maxLength: 7,
  className: 'input code-input',
} as const;
