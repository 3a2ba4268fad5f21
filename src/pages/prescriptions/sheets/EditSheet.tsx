import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/kit/Button';
import { Callout } from '../../../components/kit/Callout';
import { Checkbox, FieldRow } from '../../../components/kit/Field';
import { NumberField, TextAreaField } from '../../../components/kit/FormFields';
import { useAppForm } from '../../../hooks/core/useAppForm';
import { useNavigation } from '../../../hooks/core/useNavigation';
import { useRequestActions } from '../../../hooks/prescriptions/useRequestActions';
import { useDaysSupply } from '../../../hooks/requests/useDaysSupply';
import { formatCount } from '../../../models/common/formats';
import { daysSupplyOf } from '../../../models/drugs/dosing';
import { unitWord } from '../../../models/drugs/forms';
import type { Prescription } from '../../../models/prescriptions/prescription';
import { requestEdit, requestFields } from '../../../models/requests/requestInput';
import { RequestFormSheet, type SheetProps } from './RequestFormSheet';

const quickEdit = requestFields
  .pick({ quantity: true, days_supply: true, directions: true })
  .extend({ version: requestEdit.shape.version });

/** The signer's usual corrections. The version is the one that the sheet opened on. */
export function EditSheet({ repeats, ...sheet }: SheetProps & { repeats: Prescription[] }): ReactNode {
  const { id, patient, quantity, quantity_unit, days_supply, directions, version } = sheet.prescription;
  const { edit } = useRequestActions();
  const { open } = useNavigation();
  const [withRepeats, setWithRepeats] = useState(true);
  // The later fill dates were worked out from the days' supply.
  const fitsSeries = (days: unknown): boolean => repeats.every((month) => month.days_supply === days);
  const form = useAppForm({
    schema: quickEdit,
    defaultValues: { quantity, days_supply, directions, version },
    async save(body) {
      await edit.mutateAsync({ params: { id }, body });
      for (const month of withRepeats && fitsSeries(body.days_supply) ? repeats : [])
        await edit.mutateAsync({ params: { id: month.id }, body: { ...body, version: month.version } });
    },
    onSaved: sheet.onClose,
  });
  useDaysSupply(form, (typed) => daysSupplyOf({ ...sheet.prescription, ...typed }, typed.quantity));

  async function editInFull(): Promise<void> {
    if (!(await form.mayClose())) return;
    sheet.onClose();
    // The sheet's own guard against leaving goes with it, on the next render.
    setTimeout(() => open(`prescribe?patient=${patient.id}&edit=${id}`));
  }

  return (
    <RequestFormSheet {...sheet} title="Edit request" action="Save changes" form={form}>
      <FieldRow>
        <NumberField form={form} name="quantity" label="Quantity" unit={unitWord(quantity_unit, 2)} />
        <NumberField form={form} name="days_supply" label="Days’ supply" inputMode="numeric" />
      </FieldRow>
      <TextAreaField form={form} name="directions" label="Directions" />
      {repeats.length > 0 &&
        (fitsSeries(form.watch('days_supply')) ? (
          <Checkbox
            label={`Also change the ${formatCount(repeats.length, 'later prescription')} in this series`}
            checked={withRepeats}
            onChange={setWithRepeats}
          />
        ) : (
          <Callout tone="caution">
            With another days’ supply only this one changes. The later ones keep their amounts and fill dates.
          </Callout>
        ))}
      <Button kind="quiet" onClick={() => void editInFull()}>
        Change the drug, pharmacy or dates
      </Button>
    </RequestFormSheet>
  );
}
