import * as z from 'zod';
import { id, instant } from '../common/fields';
import { requestFields } from '../requests/requestInput';
import { quantityUnit } from './forms';

export const MAX_FAVOURITES = 100;

/** A prescription without its patient, which the whole practice can start from. */
export const favouriteInput = requestFields
  .pick({
    drug_name: true,
    strength: true,
    dosage_form: true,
    schedule: true,
    quantity: true,
    days_supply: true,
    directions: true,
  })
  .extend({ id: id.optional(), quantity_unit: quantityUnit, refills: z.int().min(0).max(5) });
export type FavouriteInput = z.output<typeof favouriteInput>;

export const favourite = favouriteInput.extend({ id, practice_id: id, created_at: instant });
export type Favourite = z.infer<typeof favourite>;
