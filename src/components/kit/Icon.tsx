import { IonIcon } from '@ionic/react';
import type { ReactNode } from 'react';

/** A decoration from `ionicons/icons`. The words beside it carry the meaning. */
export function Icon({ icon, className }: { icon: string; className?: string }): ReactNode {
  return <IonIcon icon={icon} className={className} aria-hidden="true" />;
}
