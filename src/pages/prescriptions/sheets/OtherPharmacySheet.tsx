import type { ReactNode } from 'react';
import { usePatientPharmacy } from '../../../hooks/pharmacies/usePharmacies';
import { useOutOfStockNotes } from '../../../hooks/prescriptions/useOutOfStockNotes';
import type { Pharmacy } from '../../../models/pharmacies/pharmacy';
import { ChoosePharmacySheet } from '../../pharmacies/ChoosePharmacySheet';
import type { SheetProps } from './RequestFormSheet';

/** The pharmacies to move a prescription to, with the one that it leaves marked. */
export function OtherPharmacySheet({
  prescription,
  ...sheet
}: SheetProps & { onChoose: (pharmacy: Pharmacy) => void }): ReactNode {
  const stockNote = useOutOfStockNotes(prescription);
  const usual = usePatientPharmacy(prescription.patient.id).data?.pharmacy;
  const here = prescription.delivery === 'refused' ? 'It failed to send here' : 'It is here now';
  return (
    <ChoosePharmacySheet
      {...sheet}
      usualId={usual?.id}
      noteFor={(pharmacy) => (pharmacy.id === prescription.pharmacy_id ? here : stockNote(pharmacy))}
    />
  );
}
