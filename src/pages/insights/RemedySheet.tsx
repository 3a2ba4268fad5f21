import type { ReactNode } from 'react';
import type { HoldupOf } from '../../models/insights/holdups';
import { RegistrationSheet } from '../accounts/RegistrationSheet';
import { AddressSheet } from '../chart/AddressSheet';
import { RecordAllergiesSheet } from '../chart/RecordAllergiesSheet';
import { AddAuthenticatorSheet } from '../settings/AddAuthenticatorSheet';

export type Remedy =
  HoldupOf<'address' | 'allergies' | 'registration'> | { kind: 'authenticator'; secret: string };

export function RemedySheet({ remedy, onClose }: { remedy: Remedy; onClose: () => void }): ReactNode {
  switch (remedy.kind) {
    case 'address':
      return <AddressSheet patient={remedy.patient} onClose={onClose} />;
    case 'allergies':
      return <RecordAllergiesSheet patient={remedy.patient} onClose={onClose} />;
    case 'registration': {
      const { registration, full_name, grant_entered_at } = remedy;
      const credentials = { user_id: registration.user_id, full_name, grant_entered_at };
      return <RegistrationSheet credentials={credentials} registration={registration} onClose={onClose} />;
    }
    case 'authenticator':
      return <AddAuthenticatorSheet offered={remedy.secret} onClose={onClose} />;
  }
}
