import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Form, SubmitButton } from '../../components/kit/Form';
import { Sheet } from '../../components/kit/Sheet';
import type { AppForm } from '../../hooks/core/useAppForm';

interface FormSheetProps<Values extends FieldValues, Parsed> {
  title: string;
  form: AppForm<Values, Parsed>;
  action: string;
  danger?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<V extends FieldValues, P>({
  form,
  action,
  danger,
  children,
  ...sheet
}: FormSheetProps<V, P>): ReactNode {
  return (
    <Sheet
      {...sheet}
      form={form}
      footer={
        <SubmitButton form={form} kind={danger ? 'danger' : 'primary'}>
          {action}
        </SubmitButton>
      }
    >
      <Form form={form} padded>
        {children}
      </Form>
    </Sheet>
  );
}
