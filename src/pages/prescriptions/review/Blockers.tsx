import type { ReactNode } from 'react';
import { Button } from '../../../components/kit/Button';
import { Callout } from '../../../components/kit/Callout';
import type { Blocker } from '../../../models/prescriptions/blockers';
import type { Review } from '../../../models/prescriptions/views';
import { PdmpActions } from './PdmpSection';

function remedyFor(code: Blocker['code'], review: Review): ReactNode {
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
  return [...distinct].map(([key, { code, title, details }]) => (
    <Callout
      key={key}
      tone={code === 'patient_deceased' ? 'danger' : 'caution'}
      title={title}
      action={remedyFor(code, review)}
    >
      {details.length > 0 && details.map((detail) => <p key={detail}>{detail}</p>)}
    </Callout>
  ));
}
