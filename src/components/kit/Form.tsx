import { useEffect, useRef, type BaseSyntheticEvent, type ReactNode } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Button, type ButtonProps } from './Button';
import { Callout } from './Callout';
import { classes } from './classes';
import './controls.css';

/** What `useAppForm` returns, as far as the kit needs it. */
export interface Submittable<Values extends FieldValues, Parsed> {
  control: Control<Values, unknown, Parsed>;
  elementId: string;
  submit: (event?: BaseSyntheticEvent) => Promise<void>;
}

interface FormProps<Values extends FieldValues, Parsed> {
  form: Submittable<Values, Parsed>;
  /** For fields with no `Section` around them, as in a sheet. */
  padded?: boolean;
  className?: string;
  children: ReactNode;
}

interface Problem {
  name: string;
  message: string;
}

function problemsIn(errors: unknown, name = ''): Problem[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') return [{ name, message: errors.message }];
  return Object.entries(errors)
    .filter(([key]) => key !== 'ref')
    .flatMap(([key, inner]) => problemsIn(inner, name ? `${name}.${key}` : key));
}

/** A form whose failed save moves the focus to a summary that links to each field at fault. */
export function Form<Values extends FieldValues, Parsed>({
  form,
  padded,
  className,
  children,
}: FormProps<Values, Parsed>): ReactNode {
  const { errors, submitCount } = useFormState({ control: form.control });
  const summary = useRef<HTMLDivElement>(null);
  const problems = submitCount > 0 ? problemsIn(errors) : [];
  const refusal = problems.find(({ name }) => name.startsWith('root'));

  useEffect(() => summary.current?.focus(), [submitCount]);

  function focusField(name: string): void {
    const field = summary.current?.closest('form')?.querySelector(`[data-field="${CSS.escape(name)}"]`);
    field?.querySelector<HTMLElement>('input, select, textarea, button')?.focus();
    field?.scrollIntoView({ block: 'center' });
  }

  return (
    <form
      id={form.elementId}
      className={classes('form', padded && 'section-padded stack', className)}
      noValidate
      onSubmit={(event) => void form.submit(event)}
    >
      {problems.length > 0 && (
        <div ref={summary} tabIndex={-1} className="error-summary">
          <Callout alert tone="danger" title={refusal?.message ?? 'Check what you entered'}>
            {!refusal && (
              <ul>
                {problems.map(({ name, message }) => (
                  <li key={name}>
                    <button type="button" onClick={() => focusField(name)}>
                      {message}
                    </button>
                  </li>
                ))}
              </ul>
            )}
          </Callout>
        </div>
      )}
      {children}
    </form>
  );
}

/** Saves the form from anywhere on the screen. Offline it is disabled, with "Needs a connection". */
export function SubmitButton<Values extends FieldValues, Parsed>({
  form,
  ...button
}: Omit<ButtonProps, 'form'> & { form: Submittable<Values, Parsed> }): ReactNode {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Button
      kind="primary"
      type="submit"
      form={form.elementId}
      busy={isSubmitting}
      needsConnection
      {...button}
    />
  );
}
