import type { ReactNode } from 'react';
import { Button } from '../../components/kit/Button';
import { QueryView } from '../../components/kit/QueryView';
import { List, Row } from '../../components/kit/Row';
import { Section } from '../../components/kit/Section';
import { useClock } from '../../hooks/core/useClock';
import { useViewer } from '../../hooks/core/useViewer';
import { usePatientVisits } from '../../hooks/schedule/useSchedule';
import { NOT_RECORDED } from '../../models/common/formats';
import type { ListedAppointment } from '../../models/schedule/appointment';

const describe = ({ type, provider_name, reason }: ListedAppointment): string =>
  [type, provider_name, reason].filter(Boolean).join(' · ');

export function PatientVisits({ patientId }: { patientId: string }): ReactNode {
  const { me } = useViewer();
  const { date, dateTime } = useClock();
  const book = me.role === 'staff' && (
    <Button kind="quiet" small to={`book?patient=${patientId}`}>
      Book visit
    </Button>
  );
  return (
    <Section title="Visits" action={book}>
      <QueryView compact query={usePatientVisits(patientId)} what="visits">
        {({ last, items: [next, ...later] }) => (
          <List>
            <Row
              muted={!next}
              title={`Next: ${next ? dateTime(next.starts_at) : 'None booked'}`}
              detail={next && describe(next) + (later.length ? ` · ${later.length} more booked` : '')}
              to={next && `appointment/${next.id}`}
            />
            <Row
              muted={!last}
              title={`Last: ${last ? date(last.starts_at) : NOT_RECORDED}`}
              detail={last && describe(last)}
            />
          </List>
        )}
      </QueryView>
    </Section>
  );
}
