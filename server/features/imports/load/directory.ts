import { LRUCache } from 'lru-cache';
import { likenessOf, nameFit } from '../../../../src/models/imports/likeness';
import { foldName, listName, type Named } from '../../../../src/models/patients/names';
import type { PatientDetails } from '../../../../src/models/patients/patientEntry';
import { chartNumberIn, digestOf, patientKey, personKey, stableId, systemOf } from '../records/keys';
import type { DependentRecord, PatientRecord, PatientRef, SkippedRecord } from '../records/record';

export interface Chart {
  id: string;
  /** Differs from `id` once the chart has been merged into another. */
  current_id: string;
  details: PatientDetails;
  /** Entered, edited or merged here, so an import leaves its details alone. */
  locked: boolean;
  as_of: number | undefined;
  /** The key under which this same import opened the chart. */
  opened_as: string | null;
}

type Place = { chart: Chart } | { hold_id: string };
export type Target = Place | { reason: string };

export type Placement =
  | { outcome: 'match'; chart: Chart }
  | { outcome: 'new' }
  | { outcome: 'hold'; candidate: Chart; reason: string; lookalike?: boolean };

const settledKeys = new WeakMap<PatientRecord, string>();

/** Stands for one source's record of one person. Once linked, it matches whatever is edited here later. */
export function settledKey(record: PatientRecord): string {
  const key = settledKeys.get(record) ?? `settled|${digestOf(record.keys[0] + personKey(record.details))}`;
  settledKeys.set(record, key);
  return key;
}

function agreement(
  { details }: Chart,
  { details: given }: PatientRecord,
): { first: boolean; last: boolean; born: boolean } {
  return {
    first: foldName(details.first_name) === foldName(given.first_name),
    last: foldName(details.last_name) === foldName(given.last_name),
    born: details.date_of_birth === given.date_of_birth,
  };
}

/** A system's own id outlasts a correction to one of the three. A chart number can be mistyped into a twin's. */
function agrees(chart: Chart, record: PatientRecord, key: string): boolean {
  const { first, last, born } = agreement(chart, record);
  const typed = chartNumberIn(key) !== null || key === patientKey('table', record.details.chart_number ?? '');
  return typed ? first && born : Number(first) + Number(last) + Number(born) >= 2;
}

/** Another system's "Patient/1" is plainly someone else when nothing agrees and the chart numbers differ. */
function isStranger(chart: Chart, record: PatientRecord, key: string): boolean {
  const { chart_number } = record.details;
  const numbered = chartNumberIn(key) === null && chart_number && chart_number !== chart.details.chart_number;
  return Boolean(numbered) && !Object.values(agreement(chart, record)).includes(true);
}

const CONTESTED = 'contested';

/** Relatives share a last name, so of two charts with one number the first name chooses. */
const FIT = { last: 1, first: 2, whole: 3 };

function otherName(written: Named, own: Named): string {
  return `It names “${listName(written)}”, but its identifier is that of “${listName(own)}”`;
}

function add<T>(map: Map<string, T[]>, key: string, value: T): boolean {
  const values = map.get(key) ?? [];
  if (values.includes(value)) return false;
  // A spread would leave room for 16 more, and a preview keeps several of these for every patient.
  map.set(key, values.concat([value]));
  return true;
}

/** Decides which chart each record belongs to. It knows only what it has been told, and never asks a database. */
export class Directory {
  readonly charts = new Map<string, Chart>();
  readonly links = new Map<string, Chart[]>();
  readonly holds = new Map<string, string[]>();
  readonly heldNames = new Map<string, Named>();
  /** By `personKey`. */
  readonly namesakes = new Map<string, Chart[]>();
  private readonly placed = new WeakMap<PatientRecord | SkippedRecord, Target>();
  /** Whom each key meant in this import, which settles a key that two systems both use. */
  private readonly claims = new LRUCache<string, string>({ max: 100_000 });
  private readonly refused = new Set<string>();

  constructor(private readonly practice_id: string) {}

  /** Drops what the database can tell again, so that memory stays flat. */
  forget(): void {
    for (const known of [this.charts, this.links, this.holds, this.heldNames, this.namesakes]) known.clear();
  }

  holdIdOf(record: PatientRecord): string {
    return stableId(this.practice_id, settledKey(record));
  }

  /** Returns whether the link is a new one. */
  link(key: string, chart: Chart): boolean {
    return add(this.links, key, chart);
  }

  addNamesake(chart: Chart): void {
    add(this.namesakes, personKey(chart.details), chart);
  }

  place(record: PatientRecord): Placement {
    const [settled] = this.links.get(settledKey(record)) ?? [];
    if (settled) return { outcome: 'match', chart: settled };

    const found = record.keys.flatMap((key) => (this.links.get(key) ?? []).map((chart) => ({ chart, key })));
    const [match, ...more] = found
      .filter(({ chart, key }) => agrees(chart, record, key))
      .map(({ chart }) => chart);
    if (match && more.some(({ current_id }) => current_id !== match.current_id))
      return { outcome: 'hold', candidate: match, reason: 'Its identifiers lead to more than one chart' };
    if (match) return { outcome: 'match', chart: match };

    // Two charts that one source lists side by side are two charts.
    const system = systemOf(record.keys[0]);
    const namesake = this.namesakes
      .get(personKey(record.details))
      ?.find(({ opened_as }) => !opened_as || systemOf(opened_as) !== system);
    // A chart that shares only a number must not hide one that may be the patient's own.
    const clashes = found.filter(({ chart, key }) => !isStranger(chart, record, key));
    const alike = clashes.find(({ chart }) => likenessOf(record.details, chart.details) !== 'number');
    const clash = alike ?? (namesake ? undefined : clashes[0]);
    if (clash) {
      const shared = found.some(({ key }) => chartNumberIn(key)) ? 'chart number' : 'identifier';
      return {
        outcome: 'hold',
        candidate: clash.chart,
        reason: `Same ${shared}, but the name or birth date differs`,
      };
    }

    if (!namesake) return { outcome: 'new' };
    return {
      outcome: 'hold',
      candidate: namesake,
      reason: 'Same name and birth date, but no identifier in common',
      lookalike: clashes.length === 0,
    };
  }

  /** A chart for a new patient. A chart number that is taken is left to be generated. */
  open(record: PatientRecord): Chart {
    const id = crypto.randomUUID();
    const { chart_number } = record.details;
    const holders = this.links.get(patientKey('chart', chart_number ?? '')) ?? [];
    const taken = holders.some(({ details }) => details.chart_number === chart_number);
    const details = { ...record.details };
    if (taken) details.chart_number = null;
    const chart = {
      id,
      current_id: id,
      details,
      locked: false,
      as_of: record.as_of,
      opened_as: record.keys[0],
    };
    this.charts.set(id, chart);
    this.addNamesake(chart);
    return chart;
  }

  /** Records where a patient went. Returns the keys that were not yet linked to that chart. */
  settle(record: PatientRecord, target: Place): string[] {
    this.placed.set(record, target);
    const claimant = 'chart' in target ? target.chart.id : target.hold_id;
    for (const key of record.keys)
      this.claims.set(key, (this.claims.get(key) ?? claimant) === claimant ? claimant : CONTESTED);
    if ('chart' in target)
      return [...record.keys, settledKey(record)].filter((key) => this.link(key, target.chart));
    this.heldNames.set(target.hold_id, record.details);
    for (const key of record.keys) add(this.holds, key, target.hold_id);
    return [];
  }

  refuse(record: SkippedRecord): void {
    for (const key of record.keys ?? []) this.refused.add(key);
  }

  private nameAt(place: Place): Named | undefined {
    return 'chart' in place ? place.chart.details : this.heldNames.get(place.hold_id);
  }

  private fitAt(place: Place, name: Named): number {
    const { first, last } = nameFit(name, this.nameAt(place) ?? name);
    return (first ? FIT.first : 0) + (last ? FIT.last : 0);
  }

  private targetsOf(key: string, name: Named | undefined): Target[] {
    if (this.refused.has(key)) return [{ reason: 'Its patient was skipped' }];
    const places: Place[] = [
      ...(this.links.get(key) ?? []).map((chart) => ({ chart })),
      ...(this.holds.get(key) ?? []).map((hold_id) => ({ hold_id })),
    ];
    const fits = places.map((place) => (name ? this.fitAt(place, name) : FIT.whole));
    const best = Math.max(...fits);
    const other = name && best === 0 && places[0] && this.nameAt(places[0]);
    if (other) return [{ reason: otherName(name, other) }];
    const targets = places.filter((_, index) => fits[index] === best);
    if (targets.length < 2) return targets;

    const claimant = this.claims.get(key);
    const claimed = targets.filter(
      (target) => ('chart' in target ? target.chart.id : target.hold_id) === claimant,
    );
    return claimed.length > 0 ? claimed : targets;
  }

  /**
   * Half a name is enough, since Peggy is Margaret and people marry. The number may also have been mistyped
   * into a relative's, so that earns a notice, and is too little to say that someone has no allergies.
   */
  resolve(record: DependentRecord): Target & { notice?: string } {
    const { patient } = record;
    const target = this.find(patient);
    const name = 'name' in patient && patient.name;
    if (!name || 'reason' in target || this.fitAt(target, name) === FIT.whole) return target;
    const reason = otherName(name, this.nameAt(target) ?? name);
    if (record.type === 'item' && record.fields.asserts_none) return { reason };
    return { ...target, notice: `${reason}. Check that they are one person` };
  }

  private find(patient: PatientRef): Target {
    if ('record' in patient) return this.placed.get(patient.record) ?? { reason: 'Its patient was skipped' };
    if (patient.keys.length === 0)
      return { reason: 'It does not identify its patient, and a name alone is never matched' };

    const targetsOf = (key: string): Target[] => this.targetsOf(key, patient.name);
    const found = patient.keys.flatMap(targetsOf);
    const [target, ...others] = found.length > 0 ? found : (patient.otherwise ?? []).flatMap(targetsOf);
    if (target && others.length === 0) return target;
    const named = `“${patient.keys[0]?.replace(/^\w+\|/, '')}”`;
    if (!target)
      return { reason: `No patient has the identifier ${named}. Import the patients first, or with it` };
    const whose = (one: Target): string =>
      'chart' in one ? one.chart.current_id : 'hold_id' in one ? one.hold_id : one.reason;
    return others.every((other) => whose(other) === whose(target))
      ? target
      : { reason: `More than one patient has the identifier ${named}` };
  }
}
