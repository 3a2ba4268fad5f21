import type { UseMutationResult } from '@tanstack/react-query';
import { exportPatient, exportPatientList, exportPractice } from '../../interfaces/contract/exports';
import type { AppError } from '../../models/common/errors';
import { useDownload } from '../core/useApiMutation';

type Download<Input = object> = UseMutationResult<void, AppError, Input>;

export function useExports(): {
  chart: Download<{ params: { id: string } }>;
  practice: Download;
  list: Download;
} {
  return {
    chart: useDownload(exportPatient),
    practice: useDownload(exportPractice),
    list: useDownload(exportPatientList),
  };
}
