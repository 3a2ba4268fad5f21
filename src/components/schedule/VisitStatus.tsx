import type { ReactNode } from 'react';
import {
  formatMinutes,
  minutesWaited,
  STATUS_LABELS,
  type Appointment,
} from '../../models/schedule/appointment';
import { Chip } from '../kit/Chip';

const LONG_WAIT_MINUTES = 20;

export function VisitStatus({ visit, now }: { visit: Appointment; now: number }): ReactNode {
  const waited = minutesWaited(visit, now);
  if (waited === null) {
    return (
      <Chip tone={visit.status === 'no_show' ? 'caution' : 'neutral'}>{STATUS_LABELS[visit.status]}</Chip>
    );
  }
  return (
    <Chip tone={waited >= LONG_WAIT_MINUTES ? 'caution' : 'accent'}>
      {STATUS_LABELS.checked_in} · {waited === 0 ? 'just now' : formatMinutes(waited)}
    </Chip>
  );
}
