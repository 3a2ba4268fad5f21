import { createStore } from '../../models/common/store';
import { HOME } from './tabs';

/** Where closing Settings returns to. */
export const beforeSettings = createStore(HOME);
