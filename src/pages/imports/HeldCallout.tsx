import type { ReactNode } from 'react';
import { Button } from '../../components/kit/Button';
import { Callout } from '../../components/kit/Callout';
import { useHolds } from '../../hooks/imports/useImports';
import { formatCount } from '../../models/common/formats';

export function HeldCallout(): ReactNode {
  const total = useHolds().data?.total;
  if (!total) return null;
  return (
    <Callout
      tone="caution"
      title={`${formatCount(total, 'patient is', 'patients are')} held for review`}
      action={
        <Button small to="/settings/held-patients">
          Review
        </Button>
      }
    >
      Their records, allergies included, are on no chart until you decide.
    </Callout>
  );
}
