import { downloadOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/kit/Button';
import { Chip } from '../../components/kit/Chip';
import { LoadMore, QueryView } from '../../components/kit/QueryView';
import { List, Row } from '../../components/kit/Row';
import { Section } from '../../components/kit/Section';
import { Segments } from '../../components/kit/Segments';
import { useImportLines, useSkippedDownload } from '../../hooks/imports/useImports';
import { OUTCOME_LABELS, totalOf, type ImportReport, type LineOutcome } from '../../models/imports/importRun';

const ORDER: LineOutcome[] = ['skipped', 'held', 'notice', 'changed', 'new', 'unchanged'];

function Lines({ id, outcome }: { id: string; outcome: LineOutcome }): ReactNode {
  const lines = useImportLines(id, outcome);
  return (
    <QueryView compact query={lines} what="the records">
      {({ items }) => (
        <>
          <List label={OUTCOME_LABELS[outcome]}>
            {items.map(({ position, type, subject, reason, place }) => (
              <Row
                key={position}
                className="import-line"
                title={subject.replace(/^, |, $/, '') || 'Unnamed record'}
                detail={reason}
                end={type === 'allergy' && <Chip tone="danger">Allergy</Chip>}
              >
                <div className="import-place">{place}</div>
              </Row>
            ))}
          </List>
          <LoadMore query={lines} />
        </>
      )}
    </QueryView>
  );
}

/** The records behind the counts, starting with those that need a look. */
export function RunLines({ id, report }: { id: string; report: ImportReport }): ReactNode {
  const download = useSkippedDownload();
  const counts = { ...totalOf(report.counts), notice: report.notices };
  const present = ORDER.filter((outcome) => counts[outcome] > 0);
  const [chosen, setChosen] = useState<LineOutcome>();
  const shown = present.find((outcome) => outcome === chosen) ?? present[0];
  if (!shown) return null;

  return (
    <Section
      title="Records"
      action={
        counts.skipped + counts.held + counts.notice > 0 && (
          <Button
            small
            kind="quiet"
            icon={downloadOutline}
            needsConnection
            busy={download.isPending}
            onClick={() => download.mutate({ params: { id } })}
          >
            Download skipped rows
          </Button>
        )
      }
      note={(shown === 'new' || shown === 'unchanged') && counts[shown] > 500 && 'The first 500 are listed.'}
    >
      <Segments
        label="Outcome"
        options={present.map((value) => ({ value, label: OUTCOME_LABELS[value], count: counts[value] }))}
        value={shown}
        onChange={setChosen}
      />
      <Lines id={id} outcome={shown} />
    </Section>
  );
}
