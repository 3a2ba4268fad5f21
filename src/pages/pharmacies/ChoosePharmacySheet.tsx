import { add, storefrontOutline } from 'ionicons/icons';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/kit/Button';
import { Chip } from '../../components/kit/Chip';
import { QueryView } from '../../components/kit/QueryView';
import { List } from '../../components/kit/Row';
import { SearchBox } from '../../components/kit/SearchBox';
import { Sheet } from '../../components/kit/Sheet';
import { EmptyState } from '../../components/kit/States';
import { PharmacyRow } from '../../components/pharmacies/PharmacyRow';
import { usePharmacies } from '../../hooks/pharmacies/usePharmacies';
import { matchesPharmacy, type Pharmacy } from '../../models/pharmacies/pharmacy';
import { AddPharmacySheet } from './AddPharmacySheet';

interface ChoosePharmacySheetProps {
  chosenId?: string | null;
  /** The patient's default, which is listed first. */
  usualId?: string;
  noteFor?: (pharmacy: Pharmacy) => string | undefined;
  onChoose: (pharmacy: Pharmacy) => void;
  onClose: () => void;
}

export function ChoosePharmacySheet({
  chosenId,
  usualId,
  noteFor,
  onChoose,
  onClose,
}: ChoosePharmacySheetProps): ReactNode {
  const pharmacies = usePharmacies();
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const matches = (pharmacies.data?.items ?? [])
    .filter((pharmacy) => pharmacy.active && matchesPharmacy(pharmacy, search))
    .sort((a, b) => Number(b.id === usualId) - Number(a.id === usualId));

  if (adding) return <AddPharmacySheet onAdded={onChoose} onClose={() => setAdding(false)} />;
  return (
    <Sheet
      tall
      title="Choose a pharmacy"
      onClose={onClose}
      pinned={<SearchBox label="Name, street or ZIP code" value={search} onChange={setSearch} />}
      footer={
        <Button icon={add} needsConnection onClick={() => setAdding(true)}>
          Add a pharmacy
        </Button>
      }
    >
      <QueryView
        query={pharmacies}
        what="the pharmacies"
        isEmpty={() => matches.length === 0}
        empty={
          <EmptyState
            icon={storefrontOutline}
            title={search ? 'No pharmacy matches' : 'No pharmacies yet'}
            hint="Add it from the NPI registry, or type it in."
          />
        }
      >
        {() => (
          <List label="Pharmacies">
            {matches.map((pharmacy) => (
              <PharmacyRow
                key={pharmacy.id}
                pharmacy={pharmacy}
                note={noteFor?.(pharmacy)}
                selected={pharmacy.id === chosenId}
                end={pharmacy.id === usualId && <Chip tone="accent">Default</Chip>}
                onClick={() => onChoose(pharmacy)}
              />
            ))}
          </List>
        )}
      </QueryView>
    </Sheet>
  );
}
