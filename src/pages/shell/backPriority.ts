/** Who gets Android's back button. The lock outranks all that lies beneath it. */
export const BACK_PRIORITY = { signedOut: 5, screen: 10, lock: 200 } as const;
