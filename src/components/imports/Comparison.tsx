import type { ReactNode } from 'react';
import { formatDate, NOT_RECORDED } from '../../models/common/formats';
import type { HeldPerson, ImportHold } from '../../models/imports/holds';
import { SEX_LABELS } from '../../models/patients/demographics';
import { listName } from '../../models/patients/names';
import { formatPhone } from '../../models/patients/phoneDisplay';
import './imports.css';

const FACTS: [string, (person: HeldPerson) => string | null][] = [
  ['Name', listName],
  ['Born', ({ date_of_birth }) => formatDate(date_of_birth)],
  ['Sex', ({ sex }) => SEX_LABELS[sex]],
  ['Chart', ({ chart_number }) => chart_number],
  ['Phone', ({ phone }) => phone && formatPhone(phone)],
  ['Address', ({ address_line }) => address_line],
];

/** A held patient beside the chart that they resemble, with the differences marked. */
export function Comparison({ hold: { source, incoming, candidate } }: { hold: ImportHold }): ReactNode {
  return (
    <table className="import-compare">
      <thead>
        <tr>
          <td />
          <th scope="col">From {source}</th>
          <th scope="col">Chart here</th>
        </tr>
      </thead>
      <tbody>
        {FACTS.map(([label, valueOf]) => {
          const values = [valueOf(incoming), valueOf(candidate)];
          const differs = values.every(Boolean) && values[0] !== values[1];
          return (
            <tr key={label} className={differs ? 'differs' : undefined}>
              <th scope="row">{differs ? `${label} differs` : label}</th>
              {values.map((value, side) => (
                <td key={side} className={value ? undefined : 'quiet'}>
                  {value ?? NOT_RECORDED}
                </td>
              ))}
            </tr>
          );
        })}
      </tbody>
    </table>
  );
}
