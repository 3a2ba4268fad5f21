import { daysBetween } from '../common/calendar';
import { isLive } from '../prescriptions/status';
import { isAsNeeded, isOneOffCourse } from './directions';
import { isBridge, type PastPrescription } from './history';
import { doseKey, type Drug, identify, type PracticeList, treatmentKey } from './identify';
import { laterOf, type Span, supplyOf } from './supply';

/** A prescription with what it is and the days that it covers. */
export interface Course extends Span {
  prescription: PastPrescription;
  drug: Drug;
  /** Its `doseKey`. */
  dose: string;
  pending: boolean;
}

/** The prescriptions that are waiting or may be filled, oldest first. */
export function coursesOf(
  history: readonly PastPrescription[],
  today: string,
  list: PracticeList = [],
): Course[] {
  const orderOf = ({ prescription, start }: Course): string =>
    `${prescription.approved_at?.slice(0, 10) ?? '9999'} ${start} ${prescription.approved_at ?? prescription.created_at}`;
  return history
    .filter((prescription) => prescription.status === 'pending' || isLive(prescription))
    .map((prescription) => {
      const drug = identify(prescription, list);
      const pending = prescription.status === 'pending';
      const { start, end } = supplyOf(prescription, today);
      return { start, end, prescription, drug, dose: doseKey(drug, prescription.strength), pending };
    })
    .sort((a, b) => orderOf(a).localeCompare(orderOf(b)));
}

/** A dose that the patient is on now. */
export interface Treatment {
  /** Its latest regular prescription, which a renewal copies. */
  latest: Course;
  /** The first day without it, bridges and later months included. */
  runs_out: string;
  /** It is expected to go on, unlike a one-off course. */
  continuing: boolean;
  /** Requests for this treatment, at any dose, that await a signature. */
  waiting: Course[];
}

export const CONTINUING_DAYS = 28;
const LONGEST_PAUSE = 30;

function isContinuing(latest: Course, ofTreatment: Course[]): boolean {
  const { one_off, directions } = latest.prescription;
  if (one_off || isOneOffCourse(directions)) return false;
  let since = latest.start;
  let days = 0;
  let count = 0;
  for (const course of ofTreatment.toSorted((a, b) => b.start.localeCompare(a.start))) {
    if (daysBetween(course.end, since) > LONGEST_PAUSE) break;
    since = course.start;
    days += daysBetween(course.start, course.end);
    count += 1 + course.prescription.refills;
  }
  return days >= CONTINUING_DAYS && (count > 1 || !isAsNeeded(directions));
}

/** A new dose replaces the one before it; two strengths issued on one day are taken together. */
function currentDoses(regular: Course[]): Course[] {
  const latestOfDose = [...new Map(regular.map((course) => [course.dose, course])).values()];
  const issuedLast = (courses: Course[]): Course[] => {
    const day = laterOf('', ...courses.map(({ prescription }) => prescription.issue_date ?? ''));
    return courses.filter(({ prescription }) => prescription.issue_date === day);
  };
  const current = issuedLast(latestOfDose).filter(({ prescription }) => prescription.on_list !== false);
  // When the newest dose was stopped, an earlier one counts only if the medication list says so.
  return current.length > 0
    ? current
    : issuedLast(latestOfDose.filter(({ prescription }) => prescription.on_list));
}

export function currentTreatments(courses: readonly Course[]): Treatment[] {
  return [...new Set(courses.map(({ drug }) => treatmentKey(drug)))].flatMap((key) => {
    const all = courses.filter(({ drug }) => treatmentKey(drug) === key);
    const signed = all.filter(({ pending }) => !pending);
    return currentDoses(signed.filter(({ prescription }) => !isBridge(prescription))).map((latest) => ({
      latest,
      runs_out: laterOf(
        latest.end,
        ...signed.filter(({ dose }) => dose === latest.dose).map(({ end }) => end),
      ),
      continuing: isContinuing(latest, signed),
      waiting: all.filter(({ pending }) => pending),
    }));
  });
}
