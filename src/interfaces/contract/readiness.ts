import * as z from 'zod';
import { checklist } from '../../models/insights/checklist';
import { readiness } from '../../models/insights/holdups';
import { endpoint } from './endpoint';

export const getReadiness = endpoint({
  method: 'GET',
  path: '/readiness',
  topic: 'insights',
  summary: 'What would hold up the next clinic day, limited to what the caller can put right',
  access: 'member',
  reply: readiness,
});

export const getChecklist = endpoint({
  method: 'GET',
  path: '/setup-checklist',
  topic: 'accounts',
  summary: 'The steps that a new practice still has to take',
  access: 'admin',
  reply: checklist,
});

export const setChecklistDismissed = endpoint({
  method: 'PUT',
  path: '/setup-checklist/dismissal',
  topic: 'accounts',
  summary: 'Put the caller’s set-up checklist away, or bring it back',
  access: 'admin',
  body: z.object({ dismissed: z.boolean() }),
});
