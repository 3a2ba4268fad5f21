import { createStore } from '../../models/common/store';
import type { Appointment } from '../../models/schedule/appointment';

/** Changes on their way to the server, by visit. They are shown over the cache, and never stored in it. */
export const unconfirmed = createStore<Record<string, Partial<Appointment>>>({});
