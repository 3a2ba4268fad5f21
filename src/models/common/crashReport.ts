export interface CrashReport {
  message: string;
  stacktrace: { fileName: string; lineNumber: number; functionName: string }[];
}

const ERROR_TYPE = /^(App|Abort|Eval|Range|Reference|Syntax|Type|URI|Zod)?Error$/;
const FRAME = /\/assets\/([\w.-]+\.js):(\d+):(\d+)\)?$/gm;
const MAX_FRAMES = 30;

/**
 * An error's type and its positions in the app's code. Nothing else is copied: a message, a name or a thrown
 * value can quote a chart, and no filter can tell when it does.
 */
export function crashReportOf(error: unknown): CrashReport {
  if (!(error instanceof Error)) return { message: 'Unknown', stacktrace: [] };
  const frames = (error.stack ?? '').replace(error.message, '').matchAll(FRAME);
  return {
    message: ERROR_TYPE.test(error.name) ? error.name : 'Error',
    stacktrace: [...frames].slice(0, MAX_FRAMES).map(([, fileName = '', line, column]) => ({
      fileName,
      lineNumber: Number(line),
      // Crashlytics has no field for the column, which is all that places a frame in minified code.
      functionName: `column ${column}`,
    })),
  };
}
