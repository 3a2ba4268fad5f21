import { checkmarkDoneOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { Comparison } from '../../components/imports/Comparison';
import { Actions, Button } from '../../components/kit/Button';
import { Page } from '../../components/kit/Page';
import { QueryView } from '../../components/kit/QueryView';
import { Section } from '../../components/kit/Section';
import { EmptyState } from '../../components/kit/States';
import { confirm } from '../../hooks/core/confirm';
import { toast } from '../../hooks/core/toast';
import { useHoldDecision, useHolds } from '../../hooks/imports/useImports';
import { formatCount } from '../../models/common/formats';
import type { HoldDecision, ImportHold } from '../../models/imports/importRun';
import { fullName, listName } from '../../models/patients/names';

function Hold({ hold }: { hold: ImportHold }): ReactNode {
  const decide = useHoldDecision();
  const { id, incoming, candidate, records, allergies } = hold;
  const waiting =
    formatCount(records, 'record') +
    (allergies > 0 ? `, including ${formatCount(allergies, 'allergy', 'allergies')}` : '');

  const CHOICES: Record<HoldDecision, { action: string; title: string; message: string; done: string }> = {
    same: {
      action: 'Same patient',
      title: `Add to ${fullName(candidate)}’s chart?`,
      message: `Chart ${candidate.chart_number} gets ${waiting}. This cannot be undone.`,
      done: 'Added to the chart',
    },
    different: {
      action: 'Different patient',
      title: `Open a new chart for ${fullName(incoming)}?`,
      message: `It gets ${waiting}.`,
      done: 'New chart opened',
    },
    discard: {
      action: 'Discard',
      title: `Leave out ${fullName(incoming)}?`,
      message: `The patient is not imported, and neither is what waits with them: ${waiting}.`,
      done: 'Discarded',
    },
  };

  async function choose(decision: HoldDecision): Promise<void> {
    const { done, ...question } = CHOICES[decision];
    if (await confirm({ ...question, danger: decision === 'discard' }))
      decide.mutate({ params: { id }, body: { decision } }, { onSuccess: () => toast(done) });
  }

  return (
    <Section
      title={listName(incoming)}
      action={
        <Button small kind="quiet" to={`patient/${candidate.id}`}>
          Open chart
        </Button>
      }
      padded
    >
      <p>
        {hold.reason}. Waiting: {waiting}.
      </p>
      <Comparison hold={hold} />
      <Actions>
        {(['same', 'different', 'discard'] as const).map((decision) => (
          <Button
            key={decision}
            kind={decision === 'discard' ? 'quiet' : 'secondary'}
            needsConnection
            busy={decide.isPending && decide.variables.body.decision === decision}
            onClick={() => void choose(decision)}
          >
            {CHOICES[decision].action}
          </Button>
        ))}
      </Actions>
    </Section>
  );
}

export function HeldPage(): ReactNode {
  const holds = useHolds();
  const total = holds.data?.total;
  return (
    <Page title="Held for review" subtitle={total ? formatCount(total, 'patient') : undefined}>
      <QueryView
        query={holds}
        what="held patients"
        empty={
          <EmptyState
            icon={checkmarkDoneOutline}
            title="Nobody is held for review"
            hint="A doubtful match from an import or a sync waits here."
          />
        }
      >
        {({ items }) => items.map((hold) => <Hold key={hold.id} hold={hold} />)}
      </QueryView>
    </Page>
  );
}
