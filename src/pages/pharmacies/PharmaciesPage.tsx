import { storefrontOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/kit/Chip';
import { Page } from '../../components/kit/Page';
import { QueryView } from '../../components/kit/QueryView';
import { List } from '../../components/kit/Row';
import { SearchBox } from '../../components/kit/SearchBox';
import { EmptyState } from '../../components/kit/States';
import { PharmacyRow } from '../../components/pharmacies/PharmacyRow';
import { toast } from '../../hooks/core/toast';
import { usePharmacies } from '../../hooks/pharmacies/usePharmacies';
import { formatPhone } from '../../models/patients/phoneDisplay';
import { matchesPharmacy, type Pharmacy } from '../../models/pharmacies/pharmacy';
import { AddPharmacySheet } from './AddPharmacySheet';
import { PharmacyFormSheet } from './PharmacyFormSheet';

function chipFor({ active, ncpdp_id }: Pharmacy): ReactNode {
  if (!active) return <Chip>Retired</Chip>;
  return !ncpdp_id && <Chip tone="caution">No NCPDP ID</Chip>;
}

export function PharmaciesPage(): ReactNode {
  const pharmacies = usePharmacies();
  const [search, setSearch] = useState('');
  const [open, setOpen] = useState<Pharmacy | 'new'>();
  const matches = (pharmacies.data?.items ?? [])
    .filter((pharmacy) => matchesPharmacy(pharmacy, search))
    .sort((a, b) => Number(b.active) - Number(a.active));
  const close = (): void => setOpen(undefined);

  function saved({ name }: Pharmacy): void {
    close();
    toast(`${name} saved`);
  }

  return (
    <Page
      title="Pharmacies"
      pinned={<SearchBox label="Name, street or ZIP code" value={search} onChange={setSearch} />}
      add={{ label: 'Add a pharmacy', onClick: () => setOpen('new') }}
    >
      <QueryView
        query={pharmacies}
        what="the pharmacies"
        isEmpty={() => matches.length === 0}
        empty={
          <EmptyState
            icon={storefrontOutline}
            title={search ? 'No pharmacy matches' : 'No pharmacies yet'}
            hint="Tap + to find one in the NPI registry, or to type it in."
          />
        }
      >
        {() => (
          <List label="Pharmacies">
            {matches.map((pharmacy) => (
              <PharmacyRow
                key={pharmacy.id}
                pharmacy={pharmacy}
                muted={!pharmacy.active}
                end={chipFor(pharmacy)}
                onClick={() => setOpen(pharmacy)}
              >
                <div className="row-detail">{formatPhone(pharmacy.phone)}</div>
              </PharmacyRow>
            ))}
          </List>
        )}
      </QueryView>
      {open === 'new' ? (
        <AddPharmacySheet onAdded={saved} onClose={close} />
      ) : (
        open && <PharmacyFormSheet start={open} onSaved={saved} onClose={close} />
      )}
    </Page>
  );
}
