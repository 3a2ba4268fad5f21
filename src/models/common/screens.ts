import type { ComponentType } from 'react';
import type { Access } from '../accounts/access';

/** An administrator's work comes first. Everyone else has only the last two. */
export const SETTINGS_GROUPS = ['Practice', 'Oversight', 'Patient data', 'Prescribing', 'Account'] as const;

/** A screen's row in Settings. */
export interface SettingsEntry {
  group: (typeof SETTINGS_GROUPS)[number];
  label: string;
  detail?: string;
  icon: string;
}

export interface ScreenRoute {
  /** `/patients` or `/settings/users` is one address; `patient/:id` exists under every tab and Settings. */
  path: string;
  /** Who may open it; anyone signed in by default. */
  access?: Access;
  load: () => Promise<ComponentType>;
  settings?: SettingsEntry;
}
