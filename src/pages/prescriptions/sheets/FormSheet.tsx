import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Form, SubmitButton } from '../../../components/kit/Form';
import { Sheet } from '../../../components/kit/Sheet';
import type { AppForm } from '../../../hooks/core/useAppForm';
import { fullName } from '../../../models/patients/names';
import { drugDescription } from '../../../models/prescriptions/prescription';
import type { ListedPrescription } from '../../../models/prescriptions/views';

export interface SheetProps {
  prescription: ListedPrescription;
  onClose: () => void;
}

interface FormSheetProps<Values extends FieldValues, Parsed> extends SheetProps {
  title: string;
  verb: string;
  danger?: boolean;
  form: AppForm<Values, Parsed>;
  children: ReactNode;
}

/** A short form about one request. It covers the banner, so it names the patient and the drug itself. */
export function FormSheet<Values extends FieldValues, Parsed>(
  props: FormSheetProps<Values, Parsed>,
): ReactNode {
  const { title, verb, danger, form, prescription, onClose, children } = props;
  return (
    <Sheet
      {...{ title, form, onClose }}
      footer={
        <SubmitButton form={form} kind={danger ? 'danger' : 'primary'}>
          {verb}
        </SubmitButton>
      }
    >
      <Form form={form} padded>
        <p>
          <strong>{drugDescription(prescription)}</strong> for {fullName(prescription.patient)}
        </p>
        {children}
      </Form>
    </Sheet>
  );
}
