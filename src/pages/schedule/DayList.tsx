import { ellipsisVertical } from 'ionicons/icons';
import { Fragment, type ReactNode } from 'react';
import { Button, IconButton } from '../../components/kit/Button';
import { Chip } from '../../components/kit/Chip';
import { List, Row } from '../../components/kit/Row';
import { VisitStatus } from '../../components/schedule/VisitStatus';
import { toastError } from '../../hooks/core/toast';
import { useClock } from '../../hooks/core/useClock';
import { useNow } from '../../hooks/core/useNow';
import { useOnline } from '../../hooks/core/useOnline';
import { useVisitActions } from '../../hooks/schedule/useVisitActions';
import { fullName, listName } from '../../models/patients/names';
import { formatMinutes, formatRoom, isOpen, type ListedAppointment } from '../../models/schedule/appointment';

interface DayListProps {
  visits: ListedAppointment[];
  isToday: boolean;
  namesProvider: boolean;
  onMore: (visit: ListedAppointment) => void;
}

export function DayList({ visits, isToday, namesProvider, onMore }: DayListProps): ReactNode {
  const clock = useClock();
  const now = useNow();
  const online = useOnline();
  const { change } = useVisitActions();
  const next = visits.find(({ starts_at }) => Date.parse(starts_at) > now);
  const marker = isToday && <li className="now-marker">Now {clock.time(now)}</li>;

  function row(visit: ListedAppointment): ReactNode {
    const name = fullName(visit.patient);
    const checkIn = (): void => void change(visit, { status: 'checked_in' }, 'checked in').catch(toastError);
    return (
      <Row
        className="visit"
        to={`patient/${visit.patient_id}`}
        muted={!isOpen(visit)}
        lead={
          <div className="visit-time">
            {clock.time(visit.starts_at)} <small>{formatMinutes(visit.duration_min)}</small>
          </div>
        }
        title={listName(visit.patient)}
        detail={[visit.type, visit.room && formatRoom(visit.room), namesProvider && visit.provider_name]
          .filter(Boolean)
          .join(' · ')}
        action={
          <div className="visit-actions">
            {isToday && visit.status === 'scheduled' && (
              <Button small disabled={!online} aria-label={`Check in ${name}`} onClick={checkIn}>
                Check in
              </Button>
            )}
            <IconButton icon={ellipsisVertical} label={`More for ${name}`} onClick={() => onMore(visit)} />
          </div>
        }
      >
        <div className="visit-chips">
          <VisitStatus visit={visit} now={now} />
          {visit.patient.deceased && <Chip tone="caution">Deceased</Chip>}
        </div>
      </Row>
    );
  }

  return (
    <List label="Appointments">
      {visits.map((visit) => (
        <Fragment key={visit.id}>
          {visit === next && marker}
          {row(visit)}
        </Fragment>
      ))}
      {!next && marker}
    </List>
  );
}
