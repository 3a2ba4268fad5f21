import { type ReactNode, useState } from 'react';
import { useParams } from 'react-router-dom';
import { Page } from '../../components/kit/Page';
import { QueryView } from '../../components/kit/QueryView';
import { useViewer } from '../../hooks/core/useViewer';
import { useTracking } from '../../hooks/prescriptions/usePrescriptions';
import { ReviewScreen } from './review/ReviewScreen';
import { TrackerScreen } from './TrackerScreen';
import type { Visit } from './visit';

/** One request: the review, for the provider who is to sign it, and otherwise where it stands. */
export function RequestPage(): ReactNode {
  const { id = '' } = useParams();
  const { me } = useViewer();
  const tracking = useTracking(id);
  const [visit, setVisit] = useState<Visit>('opened');
  const request = tracking.data?.prescription;
  const toSign = request?.status === 'pending' && request.provider_id === me.id;
  if (toSign && visit === 'opened' && !tracking.isFetching) setVisit('reviewing');

  // The first of several approvals ends the pending state, but the screen must stay for the rest.
  if (request && (toSign || visit === 'acting')) {
    const finish = (to: Visit): void => void tracking.refetch().then(() => setVisit(to));
    return <ReviewScreen request={request} onBusy={() => setVisit('acting')} onSettled={finish} />;
  }
  if (tracking.data) return <TrackerScreen query={tracking} tracking={tracking.data} visit={visit} />;
  return (
    <Page title="Prescription">
      <QueryView query={tracking} what="the prescription">
        {() => null}
      </QueryView>
    </Page>
  );
}
