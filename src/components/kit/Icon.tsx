import { memo, type ReactNode } from 'react';
import { classes } from './classes';

/**
 * A decoration from `ionicons/icons`. The words beside it carry the meaning. It is drawn in place, because an
 * `ion-icon` in every row brings a shadow tree, an observer and a second render with it.
 */
export const Icon = memo(function Icon({ icon, className }: { icon: string; className?: string }): ReactNode {
  const svg = icon.slice(icon.indexOf('<svg'));
  return (
    <i className={classes('icon', className)} aria-hidden="true" dangerouslySetInnerHTML={{ __html: svg }} />
  );
});
