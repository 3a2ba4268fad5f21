import { Fragment, type ReactNode } from 'react';
import type { Comparison } from '../../models/insights/views';
import '../../components/insights/insights.css';

/** One sentence, in which what a signer should look at stands out. */
export function ComparisonLine({ parts }: Pick<Comparison, 'parts'>): ReactNode {
  return (
    <p className="comparison">
      {parts.map(({ text, notable }, index) => (
        <Fragment key={text}>
          {index > 0 && ', '}
          {notable ? <strong>{text}</strong> : text}
        </Fragment>
      ))}
    </p>
  );
}
