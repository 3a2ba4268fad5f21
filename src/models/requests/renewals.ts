import { daysBetween } from '../common/calendar';
import { readDirections } from '../drugs/directions';
import { treatmentKey } from '../drugs/identify';
import { type ListedMedication, readMedication } from '../drugs/listedMedication';
import type { SafetyContext } from '../drugs/safety/subject';
import { strengthKey } from '../drugs/strength';
import { type Course, coursesOf, currentTreatments, type Treatment } from '../drugs/treatments';
import { type Renewal, renewal } from './views';

/** How long after its supply ends a drug that is not on the medication list is still offered. */
const OFFERED_DAYS = 180;

const ofTreatment = (courses: Course[], key: string): Course[] =>
  courses.filter(({ drug }) => treatmentKey(drug) === key);

function fromPrescription(
  { latest: { prescription }, runs_out }: Treatment,
  courses: Course[],
): Pick<Renewal, 'id' | 'values' | 'runs_out'> {
  const series = courses.filter(
    (course) => course.prescription.series_id === (prescription.series_id ?? undefined),
  );
  const values = renewal.shape.values.parse({
    ...prescription,
    renews_id: prescription.id,
    series_count: series.length || 1,
  });
  return { id: prescription.id, values, runs_out };
}

function fromList({
  item,
  drug,
  strength,
  directions,
}: ListedMedication): Pick<Renewal, 'id' | 'values' | 'runs_out'>[] {
  const [product] = drug.products;
  // A misspelt name is only guessed at, which is enough for a warning and not for a prescription.
  if (!product || !drug.schedule || !drug.verified) return [];
  const values = {
    drug_name: product.name,
    strength: product.strengths.includes(strength) ? strength : '',
    dosage_form: product.dosage_form,
    schedule: drug.schedule,
    // The detail of an imported entry may be anything.
    directions: readDirections(directions) ? directions : undefined,
    renews_id: null,
    series_count: 1,
  };
  return [{ id: item.id, values, runs_out: null }];
}

/** What can be renewed: the current dose of each treatment, never one that was stopped or replaced. */
export function renewalsOf(
  context: Pick<SafetyContext, 'today' | 'history' | 'medications' | 'practice_drugs'>,
): Renewal[] {
  const { today, history, practice_drugs } = context;
  const courses = coursesOf(history, today, practice_drugs);
  const prescribedHere = new Set(history.map(({ medication_id }) => medication_id));
  const listed = context.medications
    .filter(({ id }) => !prescribedHere.has(id))
    .map((item) => readMedication(item, practice_drugs));
  const treatments = currentTreatments(courses).filter(
    ({ latest, runs_out }) => latest.prescription.on_list || daysBetween(runs_out, today) <= OFFERED_DAYS,
  );

  // A different dose that was put on the list after the last prescription is the current one.
  const isNewer = ({ item, strength }: ListedMedication, { latest: { prescription } }: Treatment): boolean =>
    Date.parse(item.recorded_at) > Date.parse(prescription.approved_at ?? '') &&
    strength !== item.title &&
    strengthKey(strength) !== strengthKey(prescription.strength);

  const keys = new Set(
    [...treatments.map(({ latest }) => latest), ...listed].map(({ drug }) => treatmentKey(drug)),
  );
  return [...keys].flatMap((key) => {
    const prescribed = treatments.filter(({ latest }) => treatmentKey(latest.drug) === key);
    const entries = listed.filter(
      (entry) =>
        treatmentKey(entry.drug) === key && prescribed.every((treatment) => isNewer(entry, treatment)),
    );
    const related = ofTreatment(courses, key);
    const offers =
      entries.length > 0
        ? entries.flatMap(fromList)
        : prescribed.map((treatment) => fromPrescription(treatment, related));
    return offers.map((offer) => ({
      ...offer,
      supersedes: related
        .filter(({ pending }) => !pending)
        .map(({ prescription }) => prescription.id)
        .filter((id) => id !== offer.id),
      pending_id: related.find(({ pending }) => pending)?.prescription.id ?? null,
    }));
  });
}
