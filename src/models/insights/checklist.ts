import * as z from 'zod';
import { id } from '../common/fields';

// Patients come last: their visits need providers, and then fill the Schedule above the checklist.
export const setUpStep = z.enum(['colleagues', 'prescriber', 'pharmacy', 'backup', 'patients']);
export type SetUpStep = z.infer<typeof setUpStep>;

export const checklist = z.object({
  /** In the order to take them. Empty once the practice is set up. */
  remaining: z.array(setUpStep),
  /** A provider who cannot sign yet, when there is one. */
  provider_to_verify: id.nullable(),
  dismissed: z.boolean(),
});
export type Checklist = z.infer<typeof checklist>;

export interface SetUpFacts {
  /** The active users, those who are only invited included. */
  people: { id: string; is_provider: boolean; can_sign: boolean }[];
  has_pharmacy: boolean;
  has_patient: boolean;
  own_authenticators: number;
  dismissed: boolean;
}

/** What a new practice still has to do. Nothing is ticked off by hand: each step is read from what exists. */
export function checklistOf({ people, dismissed, ...facts }: SetUpFacts): Checklist {
  const done: Record<SetUpStep, boolean> = {
    colleagues: people.length > 1,
    prescriber: people.some(({ can_sign }) => can_sign),
    pharmacy: facts.has_pharmacy,
    patients: facts.has_patient,
    backup: facts.own_authenticators > 1,
  };
  return {
    remaining: setUpStep.options.filter((step) => !done[step]),
    provider_to_verify: people.find(({ is_provider, can_sign }) => is_provider && !can_sign)?.id ?? null,
    dismissed,
  };
}
