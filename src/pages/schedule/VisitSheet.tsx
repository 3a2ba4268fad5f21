import {
  arrowUndoOutline,
  calendarOutline,
  checkmarkDoneOutline,
  closeCircleOutline,
  enterOutline,
  personRemoveOutline,
} from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { Field } from '../../components/kit/Field';
import { List, Row } from '../../components/kit/Row';
import { Sheet } from '../../components/kit/Sheet';
import { toastError } from '../../hooks/core/toast';
import { useClock } from '../../hooks/core/useClock';
import { useOnline } from '../../hooks/core/useOnline';
import { useVisitActions } from '../../hooks/schedule/useVisitActions';
import { fullName } from '../../models/patients/names';
import {
  formatRoom,
  type AppointmentStatus,
  type ListedAppointment,
} from '../../models/schedule/appointment';
import type { AppointmentChange } from '../../models/schedule/appointmentInput';

const MOVES: Record<AppointmentStatus, { label: string; done: string; icon: string }> = {
  checked_in: { label: 'Check in', done: 'checked in', icon: enterOutline },
  completed: { label: 'Complete', done: 'visit completed', icon: checkmarkDoneOutline },
  no_show: { label: 'No-show', done: 'marked as a no-show', icon: personRemoveOutline },
  cancelled: { label: 'Cancel visit', done: 'visit cancelled', icon: closeCircleOutline },
  scheduled: { label: 'Back to scheduled', done: 'back to scheduled', icon: arrowUndoOutline },
};

const OFFERED: Record<AppointmentStatus, AppointmentStatus[]> = {
  scheduled: ['checked_in', 'completed', 'no_show', 'cancelled'],
  checked_in: ['completed', 'scheduled', 'cancelled'],
  completed: ['scheduled'],
  cancelled: ['scheduled'],
  no_show: ['checked_in', 'scheduled'],
};

export function VisitSheet({ visit, onClose }: { visit: ListedAppointment; onClose: () => void }): ReactNode {
  const clock = useClock();
  const online = useOnline();
  const { change } = useVisitActions();
  const [room, setRoom] = useState(visit.room ?? '');

  function apply(body: AppointmentChange, done: string): void {
    change(visit, body, done).then(onClose, toastError);
  }

  return (
    <Sheet title={fullName(visit.patient)} onClose={onClose}>
      <div className="padded stack">
        <p className="quiet">
          {[clock.dateTime(visit.starts_at), visit.type, visit.provider_name, visit.reason]
            .filter(Boolean)
            .join(' · ')}
        </p>
        {!online && <Callout tone="caution" title="Needs a connection" />}
        <form
          onSubmit={(event) => {
            event.preventDefault();
            apply({ room }, room.trim() ? `in ${formatRoom(room.trim())}` : 'room cleared');
          }}
        >
          <Field label="Room">
            {(control) => (
              <div className="room-entry">
                <input
                  {...control}
                  maxLength={40}
                  value={room}
                  onChange={({ target }) => setRoom(target.value)}
                />
                <Button type="submit" disabled={!online}>
                  Set room
                </Button>
              </div>
            )}
          </Field>
        </form>
      </div>
      {online && (
        <List>
          {OFFERED[visit.status].map((status) => {
            const { label, done, icon } = MOVES[status];
            return <Row key={status} icon={icon} title={label} onClick={() => apply({ status }, done)} />;
          })}
          <Row icon={calendarOutline} title="Move or edit" to={`appointment/${visit.id}`} onClick={onClose} />
        </List>
      )}
    </Sheet>
  );
}
