import { useState, type ComponentProps, type ReactNode } from 'react';
import { dateFromTyped, maskTypedDate, typedFromDate } from '../../models/common/typedDate';

interface DateInputProps extends Omit<ComponentProps<'input'>, 'value' | 'onChange'> {
  /** `YYYY-MM-DD` once the date is whole; until then, what has been typed. */
  value: string;
  onChange: (value: string) => void;
}

/** A date typed month first, which is quicker than scrolling to a year of birth. */
export function DateInput({ value, onChange, ...rest }: DateInputProps): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <input
      inputMode="numeric"
      placeholder="MM/DD/YYYY"
      autoComplete="off"
      {...rest}
      value={dateFromTyped(typed) === value ? typed : typedFromDate(value)}
      onChange={({ target }) => {
        // Masking a correction in the middle would throw the caret to the end.
        const text =
          target.selectionStart === target.value.length ? maskTypedDate(target.value) : target.value;
        setTyped(text);
        onChange(dateFromTyped(text));
      }}
    />
  );
}
