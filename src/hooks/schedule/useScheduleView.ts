import { useState } from 'react';
import * as z from 'zod';
import { plainDate } from '../../models/common/fields';
import { useClock } from '../core/useClock';
import { useViewer } from '../core/useViewer';

export const EVERYONE = '';

const choice = z.object({ date: plainDate.optional(), providerId: z.string().optional() });
type Choice = z.infer<typeof choice>;

interface ScheduleView extends Required<Choice> {
  choose: (change: Choice) => void;
}

/**
 * The day and the provider that the schedule shows. They outlast a reload until the day ends. The address
 * cannot hold them, since in a wide window it is that of the screen beside the schedule.
 */
export function useScheduleView(): ScheduleView {
  const { me } = useViewer();
  const { today } = useClock();
  const key = `schedule ${me.id} ${today}`;
  const [chosen, setChosen] = useState(() => {
    const kept = sessionStorage.getItem(key);
    return (kept && choice.safeParse(Object.fromEntries(new URLSearchParams(kept))).data) || {};
  });
  const { date = today, providerId = me.role === 'provider' ? me.id : EVERYONE } = chosen;

  function choose(change: Choice): void {
    const { date: day, ...filter } = { date, providerId, ...change };
    // Until another day is chosen, the screen follows today, also past midnight.
    const next = day === today ? filter : { ...filter, date: day };
    sessionStorage.setItem(key, String(new URLSearchParams(next)));
    setChosen(next);
  }

  return { date, providerId, choose };
}
