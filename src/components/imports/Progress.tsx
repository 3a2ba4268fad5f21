import { useId, type ReactNode } from 'react';
import './imports.css';

/** A bar with its percentage. Until there is progress to show, it only shows that work is under way. */
export function Progress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const id = useId();
  return (
    <div className="import-progress">
      <p>
        <span id={id}>{label}</span>
        {fraction > 0 && <span className="quiet nowrap">{Math.floor(fraction * 100)}%</span>}
      </p>
      <progress aria-labelledby={id} value={fraction || undefined} />
    </div>
  );
}
