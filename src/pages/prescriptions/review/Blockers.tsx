import type { ReactNode } from 'react';
import { Button } from '../../../components/kit/Button';
import { Callout } from '../../../components/kit/Callout';
import { useRequestActions } from '../../../hooks/prescriptions/useRequestActions';
import type { DrugSchedule } from '../../../models/drugs/schedule';
import type { Blocker } from '../../../models/prescriptions/blockers';
import type { Review, ReviewItem } from '../../../models/prescriptions/views';
import { PdmpActions } from './PdmpSection';

function Reschedule({ items, schedule }: { items: ReviewItem[]; schedule: DrugSchedule }): ReactNode {
  const { edit } = useRequestActions();
  const losesRefills = schedule === 'II' && items.some(({ prescription }) => prescription.refills > 0);
  function change(): void {
    for (const { id, version } of items.map(({ prescription }) => prescription))
      edit.mutate({ params: { id }, body: { version, schedule, ...(losesRefills && { refills: 0 }) } });
  }
  return (
    <Button small needsConnection busy={edit.isPending} onClick={change}>
      Change to schedule {schedule}
      {losesRefills && ', with no refills'}
    </Button>
  );
}

function remedyFor({ code, title, schedule }: Blocker, review: Review): ReactNode {
  if (schedule) {
    const items = review.items.filter(({ blockers }) => blockers.some((other) => other.title === title));
    return <Reschedule items={items} schedule={schedule} />;
  }
  if (code === 'pdmp_unchecked') return <PdmpActions review={review} />;
  if (code === 'credentials_incomplete') {
    return (
      <Button small to="/settings/credentials">
        See your credentials
      </Button>
    );
  }
  if (code !== 'address_missing') return null;
  return (
    <Button small to={`patient/${review.summary.patient.id}/edit`}>
      Add the address
    </Button>
  );
}

/** What stops signing. One that holds for several of the requests is said once. */
export function Blockers({ review }: { review: Review }): ReactNode {
  const distinct = new Map(
    review.items.flatMap(({ blockers }) => blockers.map((blocker) => [JSON.stringify(blocker), blocker])),
  );
  return [...distinct].map(([key, blocker]) => (
    <Callout
      key={key}
      tone={blocker.code === 'patient_deceased' ? 'danger' : 'caution'}
      title={blocker.title}
      action={remedyFor(blocker, review)}
    >
      {blocker.details.length > 0 && blocker.details.map((detail) => <p key={detail}>{detail}</p>)}
    </Callout>
  ));
}
