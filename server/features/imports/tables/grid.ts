import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { Readable } from 'node:stream';
import { countHeadings } from '../../../../src/models/imports/columnNames';
import { formatBytes, IMPORT_LIMITS } from '../../../../src/models/imports/limits';
import { textDecoder } from '../files/decode';
import { readHead, type SourceFile } from '../files/sourceFile';
import { HEAD_BYTES } from '../files/survey';
import { Unreadable } from '../records/record';

/** A CSV file or one sheet of a workbook, as rows of text. Blank rows are kept, so rows can be numbered. */
export interface Grid {
  name: string;
  rows(): AsyncIterable<string[]> | Iterable<string[]>;
}

/** A header is looked for in this many rows. */
export const HEADER_ROWS = 30;

const SEPARATORS = [',', ';', '\t', '|'];

function optionsFor(delimiter: string): Options {
  return {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: IMPORT_LIMITS.csvRowBytes,
  };
}

/** The separator that gives the most column names, or failing any the most columns, with their number. */
function shapeOf(head: string): { separator: string; width: number } {
  const shapes = SEPARATORS.flatMap((separator) =>
    parseAll(head, { ...optionsFor(separator), to: HEADER_ROWS, skip_records_with_error: true }).map(
      (row) => ({
        separator,
        width: row.length,
        score: countHeadings(row) * 1000 + Math.min(row.length, 999),
      }),
    ),
  );
  return shapes.sort((a, b) => b.score - a.score)[0] ?? { separator: ',', width: 1 };
}

function explain(error: CsvError): Unreadable {
  // The count includes the ruler.
  const row = Number(error.records);
  return new Unreadable(
    error.code === 'CSV_MAX_RECORD_SIZE'
      ? `Row ${row} is longer than the limit of ${formatBytes(IMPORT_LIMITS.csvRowBytes)}, or has a quote that is never closed`
      : `Row ${row} has a quote that is never closed`,
  );
}

export async function csvGrid(file: SourceFile): Promise<Grid> {
  const { separator, width } = shapeOf(textDecoder()(await readHead(file, HEAD_BYTES), true));
  // The parser builds an error for every row that is not as wide as the first, which under a title is
  // every row and most of its work. So it is first given an empty row of the right width.
  const ruler = `${Array<string>(width).fill('""').join(separator)}\n`;
  const options = { ...optionsFor(separator), from: 2 };
  async function* text(): AsyncGenerator<string> {
    const decode = textDecoder();
    yield ruler;
    for await (const chunk of await file.open()) yield decode(chunk as Buffer, true);
    yield decode();
  }
  return {
    name: file.name,
    async *rows() {
      const parser = parse(options);
      const source = Readable.from(text(), { highWaterMark: 1 }).once('error', (error) =>
        parser.destroy(error),
      );
      try {
        yield* source.pipe(parser) as AsyncIterable<string[]>;
      } catch (error) {
        throw error instanceof CsvError ? explain(error) : error;
      } finally {
        source.destroy();
      }
    },
  };
}
