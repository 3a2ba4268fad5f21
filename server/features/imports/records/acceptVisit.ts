import * as z from 'zod';
import { foldName } from '../../../../src/models/patients/names';
import type { AppointmentStatus } from '../../../../src/models/schedule/appointment';
import { appointmentDetails } from '../../../../src/models/schedule/appointmentInput';
import {
  skipped,
  type AppointmentRecord,
  type Located,
  type PatientRef,
  type Practitioner,
  type ReadContext,
  type SkippedRecord,
} from './record';
import { quoted } from './text';

export interface VisitDraft extends Located {
  key: string;
  patient: PatientRef;
  practitioner: Practitioner | null;
  starts_at: string | null;
  ends_at: string | null;
  duration_min: number | undefined;
  type: string;
  reason: string;
  room: string;
  status: string;
}

const STATUSES: [AppointmentStatus, RegExp][] = [
  [
    'scheduled',
    /^((re)?scheduled|booked|pending|proposed|(un)?confirmed|planned|open|active|future|filled)$/,
  ],
  ['checked_in', /^(check(ed)?in|arrived|inroom|roomed|inprogress|waiting)$/],
  ['completed', /^(completed?|fulfilled|finished|check(ed)?out|chargeentered|seen|kept|done|closed)$/],
  ['cancelled', /^(cancell?ed.*|.*cancell?ed|.*cancel|enteredinerror|deleted)$/],
  ['no_show', /^(noshow(ed)?|missed|dna)$/],
];

/** The code before a status in "3 - Checked out" or "N/S : No show". */
const STATUS_CODE = /^(\w - |[A-Z\d/]{1,10} ?: ?)(?=\p{L})/u;

const USUAL_MINUTES = 30;
const visitRules = z.compile(appointmentDetails.omit({ patient_id: true, provider_id: true }));

/** Applies the rules of the appointment form. */
export function acceptVisit(draft: VisitDraft, { now }: ReadContext): AppointmentRecord | SkippedRecord {
  const { where, cells, as_of, key, patient, practitioner, starts_at, ends_at, notices = [] } = draft;
  const type = draft.type || 'Visit';
  const skip = (reason: string): SkippedRecord =>
    skipped(draft, 'appointment', starts_at ? `${type}, ${starts_at.slice(0, 10)}` : type, reason);
  if (!starts_at) return skip('It has no start time');

  const written = foldName(draft.status.replace(STATUS_CODE, ''));
  const start = Date.parse(starts_at);
  const assumed = start < now ? 'completed' : 'scheduled';
  const status = written ? STATUSES.find(([, spelling]) => spelling.test(written))?.[0] : assumed;
  if (!status) return skip(`The status ${quoted(draft.status)} is not one of a visit on the schedule`);

  const minutes = draft.duration_min ?? (ends_at ? Math.round((Date.parse(ends_at) - start) / 60_000) : null);
  if (minutes === null) notices.push(`It has no length, so ${USUAL_MINUTES} minutes were taken`);
  const { reason, room } = draft;
  const { data, error } = visitRules.safeParse({
    starts_at,
    duration_min: minutes ?? USUAL_MINUTES,
    type,
    reason,
    room,
  });
  if (error) {
    const [issue] = error.issues;
    return skip(
      `${issue?.message}${issue?.path[0] === 'duration_min' && minutes ? `, and it is ${minutes}` : ''}`,
    );
  }
  const fields = Object.assign(data, { reason: data.reason ?? null, room: data.room ?? null, status });
  return { type: 'appointment', where, cells, as_of, notices, key, patient, practitioner, fields };
}
