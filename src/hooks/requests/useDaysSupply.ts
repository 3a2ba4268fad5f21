import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';

const SOURCES = ['quantity', 'quantity_unit', 'directions', 'strength', 'dosage_form'];

/**
 * Keeps a form's days' supply at what `workOut` gives, until someone types another. When the
 * directions can no longer be read it is emptied, so that a figure for other words never stays.
 */
export function useDaysSupply<V extends FieldValues>(
  { subscribe, setValue, getValues }: Pick<UseFormReturn<V>, 'subscribe' | 'setValue' | 'getValues'>,
  workOut: (values: V) => number | null,
): void {
  const workedOut = useEffectEvent(() => workOut(getValues()));
  useEffect(() => {
    let last = workedOut();
    return subscribe({
      name: SOURCES as Path<V>[],
      formState: { values: true },
      callback: ({ values: { days_supply } }) => {
        const days = workedOut();
        if (days === last) return;
        const following = !days_supply || days_supply === last;
        last = days;
        const options = { shouldDirty: true, shouldValidate: days !== null };
        if (following) setValue('days_supply' as Path<V>, days as PathValue<V, Path<V>>, options);
      },
    });
  }, [subscribe, setValue]);
}
