import type { ReactNode } from 'react';
import { Count } from '../../components/kit/Chip';

export function ApprovalsBadge(): ReactNode {
  return <Count count={undefined} label="pending" />;
}
