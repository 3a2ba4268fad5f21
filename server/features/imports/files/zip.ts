import { PassThrough, pipeline, type Readable } from 'node:stream';
import yauzl from 'yauzl';
import { formatBytes, IMPORT_LIMITS, MB } from '../../../../src/models/imports/limits';
import { Unreadable } from '../records/record';
import { tidy } from '../records/text';
import { tooManyFiles, type SourceFile } from './sourceFile';

/** Passes a stream on once it has opened, with its failure as `explain` words it. */
function relay(opening: Promise<Readable>, explain: (error: Error) => Error): Readable {
  const out = new PassThrough();
  opening.then(
    (stream) => {
      stream.once('error', (error) => out.destroy(explain(error)));
      pipeline(stream, out, () => undefined);
    },
    (error: Error) => out.destroy(explain(error)),
  );
  return out;
}

class FileReader extends yauzl.RandomAccessReader {
  constructor(private readonly file: SourceFile) {
    super();
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return relay(this.file.open(start, end), (error) => error);
  }
}

const damaged = (error: Error): Error => new Unreadable(`The zip is damaged (${tidy(error.message)})`);

function checkEntry(entry: yauzl.Entry): void {
  const { fileName, uncompressedSize, compressedSize } = entry;
  if (entry.isEncrypted()) throw new Unreadable('The zip has a password. Unzip it, and import its files');
  if (uncompressedSize > 10 * MB && uncompressedSize > compressedSize * IMPORT_LIMITS.zipRatio)
    throw new Unreadable(
      `${tidy(fileName)} unzips to ${formatBytes(uncompressedSize)}, ` +
        `past the limit of ${IMPORT_LIMITS.zipRatio} times its zipped size`,
    );
}

/**
 * The files in a zip, judged by its directory before anything is unzipped. An entry that yields
 * more than the directory declares fails as it is read.
 */
export async function zipEntries(file: SourceFile, maxBytes: number): Promise<SourceFile[]> {
  const files: SourceFile[] = [];
  let total = 0;
  try {
    const zip = await yauzl.fromRandomAccessReaderPromise(new FileReader(file), file.size, {
      autoClose: false,
    });
    if (zip.entryCount > IMPORT_LIMITS.files) throw tooManyFiles();
    for await (const entry of zip.eachEntry()) {
      if (entry.fileName.endsWith('/')) continue;
      checkEntry(entry);
      if ((total += entry.uncompressedSize) > maxBytes)
        throw new Unreadable(`It unzips to more than the limit of ${formatBytes(maxBytes)}`);
      files.push({
        name: tidy(entry.fileName),
        size: entry.uncompressedSize,
        open: () => Promise.resolve(relay(zip.openReadStreamPromise(entry), damaged)),
      });
    }
  } catch (error) {
    throw error instanceof Unreadable ? error : damaged(error as Error);
  }
  return files;
}
