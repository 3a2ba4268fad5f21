import { addDays, addMonths } from '../common/calendar';
import { treatmentKey } from '../drugs/identify';
import { coverage, laterOf, overlaps, type Span } from '../drugs/supply';
import type { Course } from '../drugs/treatments';
import type { Timeline } from './views';

/** Twelve months of prescribed supply and what is written ahead, a row for each treatment. */
export function timelineOf(courses: readonly Course[], today: string): Timeline {
  const start = addMonths(today, -12);
  const end = laterOf(addDays(today, 1), ...courses.map((course) => course.end));
  const shown = <S extends Span>(spans: S[]): S[] => spans.filter((span) => overlaps(span, { start, end }));
  const keys = new Set(shown([...courses]).map(({ drug }) => treatmentKey(drug)));

  const rows = [...keys].map((key) => {
    const all = courses.filter(({ drug }) => treatmentKey(drug) === key);
    const stretches = shown(coverage(all));
    const where = (test: (cover: number) => boolean): Span[] =>
      stretches
        .filter(({ cover }) => test(cover))
        .map((stretch) => ({ start: stretch.start, end: stretch.end }));
    return {
      name: all.at(-1)?.prescription.drug_name ?? key,
      prescriptions: shown(all).map(({ prescription, pending, ...course }) => ({
        id: prescription.id,
        start: course.start,
        end: course.end,
        label: `${prescription.drug_name} ${prescription.strength}, ${prescription.provider_name}`,
        pending,
      })),
      gaps: where((cover) => cover === 0),
      overlaps: where((cover) => cover > 1),
    };
  });
  return { start, end, today, rows };
}
