import { sumBy } from 'es-toolkit';
import type { CSSProperties, ReactNode } from 'react';
import { addMonths, daysBetween } from '../../models/common/calendar';
import { formatCount, formatDate, formatShortDate } from '../../models/common/formats';
import type { Span } from '../../models/drugs/supply';
import type { Timeline } from '../../models/insights/views';
import '../../components/insights/insights.css';

const daysIn = ({ start, end }: Span): number => daysBetween(start, end);

const lengthOf = (span: Span): string => formatCount(daysIn(span), 'day');

function summary(spans: Span[], noun: string): string {
  if (spans.length === 0) return `no ${noun}s`;
  const days = sumBy(spans, daysIn);
  return `${formatCount(spans.length, noun)} (${formatCount(days, 'day')})`;
}

/** A bar of prescribed days for each treatment. Its heading opens the same facts as a list. */
export function TimelineChart({ timeline }: { timeline: Timeline }): ReactNode {
  const percent = (date: string): number =>
    Math.max(0, (100 * daysBetween(timeline.start, date)) / daysIn(timeline));
  const place = ({ start, end }: Span): CSSProperties => ({
    left: `${percent(start)}%`,
    width: `${percent(end) - percent(start)}%`,
  });

  return (
    <div className="timeline">
      {timeline.rows.map((row) => {
        const events = [
          ...row.prescriptions.map((span) => ({
            ...span,
            kind: span.pending ? 'pending' : 'prescribed',
            text: `${lengthOf(span)} ${span.pending ? 'requested' : 'prescribed'}: ${span.label}`,
          })),
          ...row.gaps.map((span) => ({ ...span, kind: 'gap', text: `Gap of ${lengthOf(span)}` })),
          ...row.overlaps.map((span) => ({ ...span, kind: 'overlap', text: `Overlap of ${lengthOf(span)}` })),
        ];
        return (
          <details key={row.prescriptions[0]?.id}>
            <summary>
              <span className="timeline-name">
                <strong>{row.name}</strong>{' '}
                <span>
                  {summary(row.gaps, 'gap')}, {summary(row.overlaps, 'overlap')}
                </span>
              </span>
              <span className="timeline-track" aria-hidden="true">
                {events.map((event, index) => (
                  <i
                    key={index}
                    className={`timeline-${event.kind}`}
                    style={place(event)}
                    title={event.text}
                  />
                ))}
                <i className="timeline-today" style={{ left: `${percent(timeline.today)}%` }} />
              </span>
            </summary>
            <ol>
              {events
                .toSorted((a, b) => b.start.localeCompare(a.start))
                .map((event, index) => (
                  <li key={index}>
                    <span>{formatShortDate(event.start)}</span> {event.text}
                  </li>
                ))}
            </ol>
          </details>
        );
      })}
      <div className="timeline-axis" aria-hidden="true">
        {[0, 4, 8].map((months) => {
          const date = addMonths(timeline.start, months);
          return (
            <span key={months} style={{ left: `${percent(date)}%` }}>
              {formatDate(date, months === 0 ? 'MMM YYYY' : 'MMM')}
            </span>
          );
        })}
        <span className="timeline-now" style={{ left: `${percent(timeline.today)}%` }}>
          Today
        </span>
      </div>
      <div className="timeline-key" aria-hidden="true">
        {Object.entries({
          prescribed: 'Prescribed',
          pending: 'Requested',
          gap: 'Gap',
          overlap: 'Overlap',
        }).map(([kind, word]) => (
          <span key={kind}>
            <i className={`timeline-${kind}`} /> {word}
          </span>
        ))}
      </div>
    </div>
  );
}
