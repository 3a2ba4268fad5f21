import { zodResolver } from '@hookform/resolvers/zod';
import { useId, useRef, useState, type BaseSyntheticEvent } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { device } from '../../interfaces/device/device';
import { AppError } from '../../models/common/errors';
import { explain } from './toast';
import { confirmDiscard, useUnsavedChanges } from './useUnsavedChanges';

interface AppFormOptions<Values extends FieldValues, Parsed, Saved> {
  schema: z.ZodType<Parsed, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** Asks a question before saving. A no leaves the form as it is. */
  maySave?: (values: Parsed) => Promise<boolean>;
  /** `id` is for the record being created. It is the same on a retry, so a lost reply makes one record. */
  save: (values: Parsed, id: string) => Promise<Saved>;
  /** Runs once the form no longer guards against leaving. Navigate here. */
  onSaved?: (saved: Saved) => void;
  /** False where losing the typing does not matter, as at sign-in. */
  guard?: boolean;
}

export type AppForm<Values extends FieldValues, Parsed = Values> = UseFormReturn<Values, unknown, Parsed> & {
  /** The `<form>` element's id, which lets its button sit in the page's footer. */
  elementId: string;
  submit: (event?: BaseSyntheticEvent) => Promise<void>;
  /** Whether a sheet holding this form may close: it asks when there is typing to lose. */
  mayClose: () => Promise<boolean>;
};

/** A form checked by the schema that the server uses, with the server's own refusals beside their fields. */
export function useAppForm<Values extends FieldValues, Parsed, Saved>({
  schema,
  defaultValues,
  maySave,
  save,
  onSaved,
  guard = true,
}: AppFormOptions<Values, Parsed, Saved>): AppForm<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues,
    // The error summary takes the focus instead.
    shouldFocusError: false,
  });
  const elementId = useId();
  const [recordId, setRecordId] = useState(() => crypto.randomUUID());
  const saving = useRef(false);
  const dirty = guard && form.formState.isDirty;
  const release = useUnsavedChanges(dirty);

  function showRefusal(error: unknown): void {
    device.haptics.play('error');
    const fields = Object.entries((error instanceof AppError && error.fields) || {});
    for (const [name, message] of fields) form.setError(name as FieldPath<Values>, { message });
    if (fields.length === 0) form.setError('root.server', { message: explain(error) });
  }

  async function send(values: Parsed): Promise<void> {
    let saved: Saved;
    try {
      if (maySave && !(await maySave(values))) return;
      saved = await save(values, recordId);
    } catch (error) {
      return showRefusal(error);
    }
    release();
    form.reset(form.getValues());
    setRecordId(crypto.randomUUID());
    onSaved?.(saved);
  }

  async function submit(event?: BaseSyntheticEvent): Promise<void> {
    event?.preventDefault();
    // React passes a sheet's submit event on to the form of the page that opened it.
    event?.stopPropagation();
    if (saving.current) return;
    saving.current = true;
    try {
      await form.handleSubmit(send, () => device.haptics.play('warning'))();
    } finally {
      saving.current = false;
    }
  }

  return { ...form, elementId, submit, mayClose: async () => !dirty || confirmDiscard() };
}
