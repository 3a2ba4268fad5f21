import { documentTextOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/kit/Chip';
import { LoadMore, QueryView } from '../../components/kit/QueryView';
import { List, Row } from '../../components/kit/Row';
import { Section } from '../../components/kit/Section';
import { EmptyState } from '../../components/kit/States';
import { DrugName } from '../../components/prescriptions/MedicationLine';
import { usePrescriptionLog } from '../../hooks/records/usePrescriptionLog';
import { formatCount, formatDate, formatNumber } from '../../models/common/formats';
import { listName } from '../../models/patients/names';
import { LOG_STATUSES, type LogEntry, type LogFilter } from '../../models/records/prescriptionLog';
import { LogEntrySheet } from './LogEntrySheet';

function chipFor({ status }: LogEntry): ReactNode {
  return (
    status !== 'transmitted' && (
      <Chip tone={status === 'failed' ? 'danger' : 'neutral'}>{LOG_STATUSES[status]}</Chip>
    )
  );
}

export function LogEntries({ filter }: { filter: LogFilter }): ReactNode {
  const log = usePrescriptionLog(filter);
  const [open, setOpen] = useState<LogEntry>();
  return (
    <QueryView
      query={log}
      what="the log"
      empty={
        <EmptyState
          icon={documentTextOutline}
          title="Nothing was signed in this period"
          hint="Choose other dates above."
        />
      }
    >
      {({ items }) => (
        <>
          <Section title={`${log.hasNextPage ? 'First ' : ''}${formatCount(items.length, 'prescription')}`}>
            <List>
              {items.map((entry) => {
                const { quantity } = entry.medication;
                return (
                  <Row
                    key={entry.id}
                    title={<DrugName drug={entry.medication} />}
                    detail={`${listName(entry.patient)} · ${formatDate(entry.issue_date)} · quantity ${formatNumber(quantity)}`}
                    end={chipFor(entry)}
                    onClick={() => setOpen(entry)}
                  />
                );
              })}
            </List>
          </Section>
          <LoadMore query={log} />
          {open && <LogEntrySheet entry={open} onClose={() => setOpen(undefined)} />}
        </>
      )}
    </QueryView>
  );
}
