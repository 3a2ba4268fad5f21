import { Command, Option } from 'commander';
import type { ExportOptions } from '../exporting';

export const exportCommand = new Command('export')
  .description(
    'export the practice as FHIR R4 NDJSON, a file for each resource type, or one patient as a bundle',
  )
  .argument('<PATH>', 'a new or empty folder; with --patient or --patient-list, a new file')
  .option('--patient <CHART>', 'only the patient with this chart number')
  .addOption(new Option('--patient-list', "only every patient's demographics, as CSV").conflicts('patient'))
  .option('--practice <NAME>', 'the practice, by name or id, when there are several')
  .action(async (path: string, options: ExportOptions) => {
    const { exportByCommand } = await import('../exporting');
    await exportByCommand(path, options);
  });
