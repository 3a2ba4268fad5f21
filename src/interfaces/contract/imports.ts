import * as z from 'zod';
import { byId, id, listOf } from '../../models/common/fields';
import { bulkDecision, holdDecision, holdList } from '../../models/imports/holds';
import {
  fileName,
  importChoices,
  importFile,
  importLine,
  importRun,
  lineOutcome,
} from '../../models/imports/importRun';
import { likeness } from '../../models/imports/likeness';
import { IMPORT_LIMITS } from '../../models/imports/limits';
import { endpoint } from './endpoint';

const shared = { topic: 'imports', access: 'admin' } as const;
const aboutRun = { ...shared, params: byId } as const;

export const PAGE_OF_LINES = 100;

export const listImports = endpoint({
  ...shared,
  method: 'GET',
  path: '/imports',
  summary: 'The 20 latest imports of files',
  reply: listOf(importRun),
});

export const createImport = endpoint({
  ...shared,
  method: 'POST',
  path: '/imports',
  summary: 'Begin an import, to which files are then added',
  body: z.object({ id: id.optional() }),
  reply: importRun,
  status: 201,
});

export const getImport = endpoint({
  ...aboutRun,
  method: 'GET',
  path: '/imports/:id',
  summary: 'An import with its progress and counts',
  reply: importRun,
});

export const uploadImportFile = endpoint({
  ...aboutRun,
  method: 'PUT',
  path: '/imports/:id/files',
  summary: 'Add a file, or replace the one of that name',
  query: z.object({ name: fileName }),
  upload: { maxBytes: IMPORT_LIMITS.uploadBytes },
  reply: importFile,
  errors: { 409: 'The import has been previewed already', 413: 'Too large, or too many files' },
});

export const previewImport = endpoint({
  ...aboutRun,
  method: 'POST',
  path: '/imports/:id/preview',
  summary: 'Work out what the import would do, changing no chart',
  body: importChoices,
  reply: importRun,
  status: 202,
  errors: { 409: 'The import is busy or has no files' },
});

export const startImport = endpoint({
  ...aboutRun,
  method: 'POST',
  path: '/imports/:id/run',
  summary: 'Run an import as it was previewed',
  reply: importRun,
  status: 202,
  errors: { 409: 'The import has not been previewed, or its files are gone' },
});

export const discardImport = endpoint({
  ...aboutRun,
  method: 'DELETE',
  path: '/imports/:id',
  summary: 'Stop an import and remove its files and report. What it has loaded stays',
});

export const listImportLines = endpoint({
  ...aboutRun,
  method: 'GET',
  path: '/imports/:id/lines',
  summary: `Up to ${PAGE_OF_LINES} records with one outcome`,
  query: z.object({
    outcome: lineOutcome,
    /** The id of one of the report's causes. */
    cause: z.coerce.number<number>().int().min(1).max(10_000).optional(),
    after: z.coerce.number<number>().int().min(0).max(1e9).default(0),
  }),
  reply: listOf(importLine).extend({ next: z.int().nullable() }),
});

export const downloadSkipped = endpoint({
  ...aboutRun,
  method: 'GET',
  path: '/imports/:id/skipped',
  summary: 'The skipped and held records and the notices, with reasons',
  download: 'text/csv',
});

export const listImportHolds = endpoint({
  ...shared,
  method: 'GET',
  path: '/import-holds',
  summary: 'Up to 50 doubtful matches that wait for review, those that are least alike first',
  query: z.object({ likeness: likeness.optional() }),
  reply: holdList,
});

export const countImportHolds = endpoint({
  ...shared,
  method: 'GET',
  path: '/import-holds/count',
  summary: 'How many doubtful matches wait for review',
  reply: z.object({ total: z.int() }),
});

export const decideImportHolds = endpoint({
  ...shared,
  method: 'POST',
  path: '/import-holds/decisions',
  summary: 'Open new charts for, or discard, the 200 oldest doubtful matches of one kind. Joins no charts',
  body: bulkDecision,
  reply: z.object({ decided: z.int(), remaining: z.int() }),
});

export const decideImportHold = endpoint({
  ...aboutRun,
  method: 'POST',
  path: '/import-holds/:id/decision',
  summary: 'Settle a doubtful match and load the records that waited with it',
  body: z.object({ decision: holdDecision }),
});
