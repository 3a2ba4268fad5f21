import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { exportPatient, exportPatientList, exportPractice } from '../../../src/interfaces/contract/exports';
import type { Feature } from '../../http/feature';
import { manualRoute, route } from '../../http/route';
import { auditExport, patientBundle, patientListCsv, practiceResources, toNdjson } from './exporting';

// A file's name says nothing of the patient, since it shows in download lists and share sheets.
function attach(reply: FastifyReply, name: string, extension: string): void {
  const today = new Date().toISOString().slice(0, 10);
  reply.header('Content-Disposition', `attachment; filename="${name}-${today}.${extension}"`);
}

export const exportsFeature: Feature = {
  routes: [
    route(exportPatient, async ({ platform, tx, params, reply }) => {
      const bundle = await patientBundle(platform, tx, params.id);
      attach(reply, 'chart', 'json');
      return JSON.stringify(bundle, null, 2);
    }),

    manualRoute(exportPractice, async ({ platform, actor, reply }) => {
      await platform.database.withActor(actor, (tx) => auditExport(tx, 'everything'));
      attach(reply, 'practice', 'ndjson');
      async function* lines(): AsyncGenerator<string> {
        for await (const resources of practiceResources(platform, actor)) yield toNdjson(resources);
      }
      return Readable.from(lines(), { objectMode: false });
    }),

    manualRoute(exportPatientList, async ({ platform, actor, reply }) => {
      await platform.database.withActor(actor, (tx) => auditExport(tx, 'patient list'));
      attach(reply, 'patients', 'csv');
      return Readable.from(patientListCsv(platform, actor), { objectMode: false });
    }),
  ],
};
