import type { ReactNode } from 'react';
import { Count } from '../../components/kit/Chip';

export function MessagesBadge(): ReactNode {
  return <Count count={undefined} label="unread" />;
}
