import { call } from '../../interfaces/api/client';
import { previewVisitGaps } from '../../interfaces/contract/insights';
import { describeOpenedGap } from '../../models/insights/gapWording';
import { confirm } from '../core/confirm';

/**
 * Whether to go on with cancelling a visit, or moving it to `starts_at`. It asks only when the patient
 * would then run out of a continuing drug, and throws when that cannot be checked.
 */
export async function confirmSupplyGaps(appointmentId: string, starts_at?: string): Promise<boolean> {
  const { items } = await call(previewVisitGaps, { params: { id: appointmentId }, query: { starts_at } });
  if (items.length === 0) return true;
  return confirm({
    title: 'Medication will run out first',
    message: items.map(describeOpenedGap).join(' '),
    action: starts_at ? 'Move anyway' : 'Cancel visit anyway',
    cancel: starts_at ? 'Choose another time' : 'Keep visit',
  });
}
