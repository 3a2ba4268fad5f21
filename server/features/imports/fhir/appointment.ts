import type { Appointment, Practitioner as FhirPractitioner, PractitionerRole, Reference } from 'fhir/r4';
import { acceptVisit } from '../records/acceptVisit';
import { sourceKey } from '../records/keys';
import type { Practitioner, SourceRecord } from '../records/record';
import { tidy } from '../records/text';
import { codesOf, identifierIn, momentIn, titleOf, typeAndId, type Reading } from './elements';
import { practitionerOf } from './people';
import { SYSTEMS } from './vocabulary';

function practitionerAt(actor: Reference, reading: Reading): Practitioner {
  const target = reading.resolve(actor);
  if (target?.resourceType === 'PractitionerRole') {
    const { practitioner } = target as PractitionerRole;
    if (practitioner && reading.resolve(practitioner)?.resourceType !== 'PractitionerRole')
      return practitionerAt(practitioner, reading);
  }
  const identifier = identifierIn(actor);
  const name = tidy(actor.display) || null;
  const shared =
    target?.id && !actor.reference?.startsWith('#') ? `${target.resourceType}/${target.id}` : null;
  const key = sourceKey(
    '',
    shared ?? typeAndId(tidy(actor.reference)) ?? identifier?.value ?? name ?? tidy(actor.reference),
  );
  if (target?.resourceType !== 'Practitioner')
    return { key, name, npi: identifier?.system === SYSTEMS.npi ? identifier.value : null };
  const practitioner = practitionerOf(target as FhirPractitioner, key);
  return shared
    ? practitioner
    : { ...practitioner, key: sourceKey('', practitioner.npi ?? practitioner.name ?? key) };
}

export function readAppointment(appointment: Appointment, reading: Reading): SourceRecord {
  const actorOf = (type: string): Reference | undefined =>
    appointment.participant.find(({ actor }) => {
      const written = actor?.type ?? typeAndId(tidy(actor?.reference)) ?? tidy(actor?.reference);
      return (reading.resolve(actor)?.resourceType ?? written).startsWith(type);
    })?.actor;
  const practitioner = actorOf('Practitioner');
  const { appointmentType, serviceType, reasonCode, start } = appointment;
  const starts_at = start && tidy(start).length > 10 ? momentIn(reading, start) : null;
  const [status = ''] = codesOf(appointment.status);
  // A server may drop the times of a visit when it cancels it.
  if (!start && (status === 'cancelled' || status === 'entered-in-error'))
    return { type: 'removal', ...reading.at, of: 'appointment', key: reading.key };

  return acceptVisit(
    {
      key: reading.key,
      patient: reading.patientOf(actorOf('Patient')),
      practitioner: practitioner ? practitionerAt(practitioner, reading) : null,
      starts_at,
      ends_at: momentIn(reading, appointment.end),
      duration_min: appointment.minutesDuration,
      type: titleOf(appointmentType) || titleOf(serviceType?.[0]) || tidy(appointmentType?.coding?.[0]?.code),
      reason: titleOf(reasonCode?.[0]) || tidy(appointment.description),
      room: tidy(actorOf('Location')?.display),
      status,
      ...reading.at,
    },
    reading.context,
  );
}
