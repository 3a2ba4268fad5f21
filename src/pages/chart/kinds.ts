import type { ItemKind } from '../../models/chart/clinicalItem';

interface KindWording {
  tab: string;
  noun: string;
  empty: string;
}

/** The five clinical tabs, in order. An empty list says only that nothing is recorded. */
export const KINDS: Record<ItemKind, KindWording> = {
  problem: { tab: 'Problems', noun: 'problem', empty: 'No problems recorded.' },
  medication: { tab: 'Medications', noun: 'medication', empty: 'No medications recorded.' },
  allergy: { tab: 'Allergies', noun: 'allergy', empty: 'No allergies recorded.' },
  vital: { tab: 'Vitals', noun: 'reading', empty: 'No vitals recorded.' },
  note: { tab: 'Notes', noun: 'note', empty: 'No notes.' },
};

/** The kinds that are typed as words, and can be stopped. */
export const ENTRY = {
  problem: { title: 'Problem', example: 'Essential hypertension', detail: 'Details', stop: 'Mark resolved' },
  medication: {
    title: 'Medication',
    example: 'Lisinopril 20 mg tablet',
    detail: 'Directions',
    stop: 'Stop medication',
  },
  allergy: { title: 'Allergic to', example: 'Penicillin', detail: 'Reaction', stop: 'Mark inactive' },
};

export type ListedKind = keyof typeof ENTRY;

export function isListed(kind: ItemKind): kind is ListedKind {
  return kind in ENTRY;
}
