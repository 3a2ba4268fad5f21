import type { Bundle, FhirResource } from 'fhir/r4';
import { sql } from 'kysely';
import { FIELD_LABELS } from '../../../src/models/imports/tableKinds';
import type { Patient } from '../../../src/models/patients/patient';
import type { PlatformActor, UserActor } from '../../db/actor';
import type { Tx } from '../../db/database';
import type { AuditEventRow } from '../../db/tables';
import { csvHeader, toCsv } from '../../files/csv';
import type { Platform } from '../../platform';
import { audit } from '../audit/record';
import { PATIENT_COLUMNS } from '../patients/columns';
import { requirePatient } from '../patients/service';
import { coverageResource, itemResource, patientResource, type Refer } from './chartResources';
import {
  appointmentResource,
  auditResource,
  organizationResource,
  practitionerResource,
  prescriptionResource,
  signatureResource,
} from './practiceResources';

type Exporter = UserActor | PlatformActor;

const among = (ids: string[]) => sql<string>`any(${ids}::uuid[])`;

/** Patients with everything filed under them, or under charts that were merged into theirs. */
async function chartsOf(
  { keys }: Platform,
  { db }: Tx,
  patients: Patient[],
  refer: Refer,
): Promise<FhirResource[]> {
  const ids = patients.map(({ id }) => id);
  const merged = await db
    .selectFrom('patient')
    .select(['id', 'merged_into'])
    .where('merged_into', '=', among(ids))
    .execute();
  const survivors = new Map(merged.map(({ id, merged_into }) => [id, merged_into]));
  const filed = among([...ids, ...survivors.keys()]);
  const [items, visits, prescriptions] = await Promise.all([
    db
      .selectFrom('clinical_item')
      .selectAll()
      .where('patient_id', '=', filed)
      .orderBy('recorded_at')
      .execute(),
    db.selectFrom('appointment').selectAll().where('patient_id', '=', filed).orderBy('starts_at').execute(),
    db
      .selectFrom('prescription_request')
      .selectAll()
      .where('patient_id', '=', filed)
      .orderBy('created_at')
      .execute(),
  ]);
  const signed = among(prescriptions.map(({ id }) => id));
  const signatures = await db
    .selectFrom('prescription_signature')
    .selectAll()
    .where('prescription_id', '=', signed)
    .execute();

  const owner = ({ patient_id }: { patient_id: string }) =>
    refer('Patient', survivors.get(patient_id) ?? patient_id);
  const publicKeys = signatures.length > 0 ? keys.publicKeys() : {};
  return [
    ...patients.map(patientResource),
    ...patients.flatMap((patient) => coverageResource(patient, refer) ?? []),
    ...items.map((item) => itemResource(item, owner(item))),
    ...visits.map((visit) => appointmentResource(visit, owner(visit), refer)),
    ...prescriptions.map((prescription) => prescriptionResource(prescription, owner(prescription), refer)),
    ...signatures.map((signature) => signatureResource(signature, publicKeys, refer)),
  ];
}

export function auditExport(tx: Tx, contents: string, patient_id: string | null = null): Promise<void> {
  const detail = { contents, via: tx.user_id ? undefined : 'cli' };
  return audit(tx, {
    entity: patient_id ? 'patient' : 'practice',
    entity_id: patient_id ?? tx.practice_id,
    patient_id,
    action: 'export',
    detail,
  });
}

export async function patientBundle(platform: Platform, tx: Tx, patient_id: string): Promise<Bundle> {
  const patient = await requirePatient(tx, patient_id);
  const named = new Set<string>();
  const refer: Refer = (type, id) => {
    if (type === 'Practitioner') named.add(id);
    return { reference: `urn:uuid:${id}` };
  };
  const chart = await chartsOf(platform, tx, [patient], refer);
  const users = await tx.db
    .selectFrom('app_user')
    .selectAll()
    .where('id', '=', among([...named]))
    .execute();
  await auditExport(tx, 'chart', patient.id);
  return {
    resourceType: 'Bundle',
    type: 'collection',
    timestamp: new Date().toISOString(),
    entry: [...chart, ...users.map(practitionerResource)].map((resource) => ({
      fullUrl: `urn:uuid:${resource.id}`,
      resource,
    })),
  };
}

/** Goes through a table a page at a time, each in its own transaction, so that a slow reader holds no connection. */
async function* pages<Row, Out>(
  { database }: Platform,
  actor: Exporter,
  next: (tx: Tx, last: Row | undefined) => Promise<Row[]>,
  convert: (rows: Row[], tx: Tx) => Out | Promise<Out>,
): AsyncGenerator<Out> {
  let last: Row | undefined;
  do {
    const read = async (tx: Tx): Promise<Out> => {
      const rows = await next(tx, last);
      last = rows.at(-1);
      return convert(rows, tx);
    };
    yield await database.withActor(actor, read, { snapshot: true });
  } while (last);
}

function patientsAfter(limit: number): (tx: Tx, last: Patient | undefined) => Promise<Patient[]> {
  return ({ db }, last) =>
    db
      .selectFrom('patient')
      .select(PATIENT_COLUMNS)
      .where('merged_into', 'is', null)
      .$if(last !== undefined, (query) => query.where('id', '>', last?.id ?? ''))
      .orderBy('id')
      .limit(limit)
      .execute();
}

/** Every resource of a practice, some at a time. */
export async function* practiceResources(
  platform: Platform,
  actor: Exporter,
): AsyncGenerator<FhirResource[]> {
  const refer: Refer = (type, id) => ({ reference: `${type}/${id}` });
  const [practice, users] = await platform.database.withActor(actor, ({ db }) =>
    Promise.all([
      db.selectFrom('practice').selectAll().executeTakeFirstOrThrow(),
      db.selectFrom('app_user').selectAll().execute(),
    ]),
  );
  yield [organizationResource(practice), ...users.map(practitionerResource)];
  yield* pages(platform, actor, patientsAfter(50), (patients, tx) => chartsOf(platform, tx, patients, refer));

  const eventsAfter = ({ db }: Tx, last: AuditEventRow | undefined): Promise<AuditEventRow[]> =>
    db
      .selectFrom('audit_event')
      .selectAll()
      .where(
        last ? sql<boolean>`at >= ${last.at} and (at > ${last.at} or id > ${last.id})` : sql<boolean>`true`,
      )
      .orderBy('at')
      .orderBy('id')
      .limit(2000)
      .execute();
  yield* pages(platform, actor, eventsAfter, (events) => events.map((event) => auditResource(event, refer)));
}

export function toNdjson(resources: FhirResource[]): string {
  return resources.map((resource) => `${JSON.stringify(resource)}\n`).join('');
}

const LISTED = [
  ...(['chart_number', 'last_name', 'first_name', 'date_of_birth', 'sex', 'phone'] as const),
  ...(['address_line', 'city', 'region', 'postal_code', 'insurance_payer', 'insurance_member_id'] as const),
  ...(['deceased', 'deceased_on'] as const),
];

export async function* patientListCsv(platform: Platform, actor: Exporter): AsyncGenerator<string> {
  yield csvHeader(LISTED.map((column) => FIELD_LABELS[column]));
  yield* pages(platform, actor, patientsAfter(1000), (patients) =>
    toCsv(
      patients.map(({ phone, phone_extension, ...patient }) => {
        const row = { ...patient, phone: phone_extension ? `${phone} x${phone_extension}` : phone };
        return LISTED.map((column) => row[column]);
      }),
    ),
  );
}
