import type { Practice } from '../../../src/models/accounts/practice';
import type { Patient } from '../../../src/models/patients/patient';
import type { Prescription } from '../../../src/models/prescriptions/prescription';
import {
  type Destination,
  destination,
  type Prescriber,
  type PrescriptionContent,
  prescriptionContent,
} from '../../../src/models/prescriptions/signedContent';
import type { Tx } from '../../db/database';
import { sha256 } from '../../keys/tokens';
import { readPharmacy } from '../pharmacies/service';

const UNLISTED = {
  address_line: null,
  city: null,
  region: null,
  postal_code: null,
  phone: null,
  ncpdp_id: null,
  npi: null,
};

/** The pharmacy as the practice's list has it now, or just its name. */
export async function destinationOf(
  tx: Tx,
  { pharmacy_id, pharmacy_name }: Pick<Prescription, 'pharmacy_id' | 'pharmacy_name'>,
): Promise<Destination> {
  const listed = pharmacy_id ? await readPharmacy(tx, pharmacy_id) : null;
  return destination.parse(listed ?? { ...UNLISTED, name: pharmacy_name });
}

export function prescriberAt(
  { name, address_line, city, region, postal_code, phone }: Practice,
  person: Pick<Prescriber, 'id' | 'full_name' | 'npi' | 'dea_number'>,
): Prescriber {
  const { id, full_name, npi, dea_number } = person;
  return {
    id,
    full_name,
    npi,
    dea_number,
    practice_name: name,
    address_line,
    city,
    region,
    postal_code,
    phone,
  };
}

export function contentOf(
  request: Pick<Prescription, 'id' | 'version'> & PrescriptionContent['medication'],
  parties: { patient: Patient; prescriber: Prescriber; pharmacy: Destination },
): PrescriptionContent {
  return prescriptionContent.parse({
    prescription_id: request.id,
    version: request.version,
    medication: request,
    ...parties,
  });
}

export function digestOf(content: PrescriptionContent): string {
  return sha256(JSON.stringify(content));
}
