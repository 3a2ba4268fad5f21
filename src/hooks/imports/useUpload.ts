import { useEffect, useRef, useState } from 'react';
import { call } from '../../interfaces/api/client';
import {
  createImport,
  discardImport,
  previewImport,
  uploadImportFile,
} from '../../interfaces/contract/imports';
import { invalidate } from '../core/queryClient';
import { toastError } from '../core/toast';
import { showRun } from './useImports';

interface Upload {
  /** The file being sent, and the share of all the bytes that has arrived. */
  progress: { name: string; fraction: number } | null;
  /** Sends the files and asks for their preview. Resolves to the import's id, or null if it failed. */
  send: (files: File[], source: string) => Promise<string | null>;
}

export function useUpload(): Upload {
  const [progress, setProgress] = useState<Upload['progress']>(null);
  const sending = useRef<AbortController>(null);
  useEffect(() => () => sending.current?.abort(), []);

  async function send(files: File[], source: string): Promise<string | null> {
    const { signal } = (sending.current = new AbortController());
    const params = { id: crypto.randomUUID() };
    const total = files.reduce((sum, { size }) => sum + size, 1);
    let sent = 0;
    try {
      setProgress({ name: '', fraction: 0 });
      await call(createImport, { body: params }, { signal });
      for (const file of files) {
        const name = file.webkitRelativePath || file.name;
        setProgress({ name, fraction: sent / total });
        await call(uploadImportFile, { params, query: { name } }, { file, signal });
        sent += file.size;
      }
      showRun(await call(previewImport, { params, body: { source } }, { signal }));
      void invalidate('imports');
      return params.id;
    } catch (error) {
      if (!signal.aborted) toastError(error);
      // If this fails too, the server removes the files by itself in a few minutes.
      call(discardImport, { params }).catch(() => undefined);
      return null;
    } finally {
      setProgress(null);
    }
  }
  return { progress, send };
}
