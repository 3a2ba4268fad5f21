import { sumBy } from 'es-toolkit';
import { formatNumber } from '../common/formats';
import { formatBytes, IMPORT_LIMITS } from './limits';

/** What operating systems and office programs leave beside people's files. */
export function isClutter(path: string): boolean {
  return /(^|\/)(\.[^./]|~\$|__MACOSX(\/|$)|thumbs\.db$|desktop\.ini$)/i.test(path);
}

/** Why some files cannot be uploaded together, or null. */
export function uploadProblem(files: readonly { name: string; size: number }[]): string | null {
  const { uploads, uploadBytes, totalBytes } = IMPORT_LIMITS;
  const large = files.find(({ size }) => size > uploadBytes);
  if (large) return `${large.name} is over the limit of ${formatBytes(uploadBytes)} for one file`;
  if (files.length > uploads) return `Choose at most ${formatNumber(uploads)} files, or put them in a zip`;
  const total = sumBy(files, ({ size }) => size);
  return total > totalBytes ? `An import can be at most ${formatBytes(totalBytes)}` : null;
}
