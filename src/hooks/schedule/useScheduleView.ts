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
    const next = { date, providerId, ...change };
    sessionStorage.setItem(key, String(new URLSearchParams(next)));
    // Until another day is chosen, the screen follows today, also past midnight.
    setChosen(next.date === today ? { providerId: next.providerId } : next);
  }

  return { date, providerId, choose };
}
