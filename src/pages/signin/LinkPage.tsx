import type { ReactNode } from 'react';
export function LinkPage(_: { token: string; onClose: () => void }): ReactNode {
  return null;
}
