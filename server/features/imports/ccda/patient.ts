import { parsePhone } from '../../../../src/models/patients/phone';
import { all, attribute, first, textOf, type Element } from '../files/xml';
import { acceptPatient, skippedPatient, type PatientDraft } from '../records/acceptPatient';
import { patientKey } from '../records/keys';
import type { Located, PatientRecord, SkippedRecord } from '../records/record';
import { joined, quoted, splitName } from '../records/text';

const SSN_ROOT = '2.16.840.1.113883.4.1';

function isoDate(time: string): string {
  return time.replace(/^(\d{4})(\d\d)(\d\d)(\d\d(\d\d)*(\.\d+)?)?([+-]\d{4})?$/, '$1-$2-$3');
}

/** Social security numbers and driving licences are never kept. */
function identifiersOf(role: Element): { root: string; extension: string }[] {
  return all(role, 'id')
    .map((id) => ({ root: attribute(id, '', 'root'), extension: attribute(id, '', 'extension') }))
    .filter(({ root, extension }) => {
      if (!extension) return /^[\da-f-]{36}$/i.test(root);
      if (root === SSN_ROOT) return !/^[\dx*]{3}-?[\dx*]{2}-?[\dx*]{4}$/i.test(extension);
      return !root.startsWith('2.16.840.1.113883.4.3.') && !/^(unk(nown)?|n\/?a|0+)$/i.test(extension);
    });
}

function nameOf(person: Element | undefined): { first_name: string; last_name: string } {
  const names = all(person, 'name');
  const name = names.find((one) => attribute(one, '', 'use').split(' ').includes('L')) ?? names[0];
  // A part qualified BR is the name at birth.
  const part = (tag: string): string => {
    const parts = all(name, tag).filter(textOf);
    return textOf(
      parts.find((one) => tag === 'family' && attribute(one, '', 'qualifier') !== 'BR') ?? parts[0],
    );
  };
  const [first_name, last_name] = [part('given'), part('family')];
  return first_name || last_name ? { first_name, last_name } : splitName(textOf(name));
}

export function readPatientRole(role: Element, at: Located, today: string): PatientRecord | SkippedRecord {
  const person = first(role, 'patient');
  const identifiers = identifiersOf(role);
  const addresses = all(role, 'addr').filter(
    (one) => textOf(one) && !/BAD|OLD/.test(attribute(one, '', 'use')),
  );
  const address = addresses.find((one) => attribute(one, '', 'use').startsWith('H')) ?? addresses[0];
  const phones = all(role, 'telecom')
    .map((telecom) => attribute(telecom, '', 'value'))
    .filter((value) => /\d/.test(value) && !/^(mailto|fax|http)|@/i.test(value))
    .map((value) => value.replace(/^(tel:\s*)+/i, ''));
  const born = isoDate(attribute(person, 'birthTime', 'value'));
  const died = isoDate(attribute(person, 'deceasedTime', 'value'));
  const deceased = attribute(person, 'deceasedInd', 'value');

  const draft: PatientDraft = {
    ...at,
    keys: identifiers.map(({ root, extension }) =>
      patientKey('cda', extension ? `${root}^${extension}` : root),
    ),
    sex: attribute(person, 'administrativeGenderCode', 'code'),
    entry: {
      ...nameOf(person),
      chart_number: identifiers.find(({ extension }) => extension)?.extension,
      date_of_birth: born,
      phone: phones.find(parsePhone) ?? phones[0],
      address_line: joined(all(address, 'streetAddressLine').map(textOf), ', '),
      city: textOf(first(address, 'city')),
      region: textOf(first(address, 'state')),
      postal_code: textOf(first(address, 'postalCode')),
      deceased: died ? true : deceased ? deceased === 'true' : undefined,
      deceased_on: died.includes('-') ? died : null,
    },
  };
  if (born && !/^\d{4}-\d\d-\d\d$/.test(born))
    return skippedPatient(draft, `Date of birth ${quoted(born)} is not a whole date written YYYYMMDD`);
  return acceptPatient(draft, today);
}
