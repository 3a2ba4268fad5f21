import type { ReactNode } from 'react';
import { Actions, Button } from '../../../components/kit/Button';
import { TextAreaField } from '../../../components/kit/FormFields';
import { useAppForm } from '../../../hooks/core/useAppForm';
import { reasonInput } from '../../../models/prescriptions/inputs';
import { RequestFormSheet, type SheetProps } from './RequestFormSheet';

export interface ReasonWording {
  title: string;
  action: string;
  label?: string;
  hint: string;
  /** Common reasons, each one tap. */
  suggestions?: string[];
  danger?: boolean;
}

type ReasonSheetProps = SheetProps & ReasonWording & { save: (reason: string) => Promise<unknown> };

export function ReasonSheet({
  label = 'Reason',
  hint,
  suggestions,
  save,
  ...sheet
}: ReasonSheetProps): ReactNode {
  const form = useAppForm({
    schema: reasonInput,
    defaultValues: { reason: '' },
    save: ({ reason }) => save(reason),
    onSaved: sheet.onClose,
  });
  return (
    <RequestFormSheet {...sheet} form={form}>
      <TextAreaField form={form} name="reason" label={label} hint={hint} maxLength={500} rows={2} />
      {suggestions && (
        <Actions>
          {suggestions.map((suggestion) => (
            <Button
              small
              key={suggestion}
              onClick={() => form.setValue('reason', suggestion, { shouldValidate: true })}
            >
              {suggestion}
            </Button>
          ))}
        </Actions>
      )}
    </RequestFormSheet>
  );
}
