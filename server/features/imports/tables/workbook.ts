// Its `node` entry unzips without the directory that is checked here, and never ends on some damaged files.
import readWorkbook from 'read-excel-file/universal';
import { IMPORT_LIMITS, MB } from '../../../../src/models/imports/limits';
import { decodeText } from '../files/decode';
import { memoryFile, readWhole, type SourceFile } from '../files/sourceFile';
import { all, attribute, parseXml, type Element } from '../files/xml';
import { zipEntries } from '../files/zip';
import { Unreadable } from '../records/record';
import type { Grid } from './grid';

const { workbookBytes } = IMPORT_LIMITS;

/** A date cell holds a time on the wall, which the library hands over as if it were UTC. */
function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String((cell as string | number | boolean | null) ?? '');
  if (Number.isNaN(cell.getTime())) return '';
  const [date = '', time = ''] = new Date(Math.round(cell.getTime() / 1000) * 1000)
    .toISOString()
    .split(/[T.]/);
  // A time alone is a fraction of the day from which the workbook counts.
  if (/^(1899-12-3|1904-01-01)/.test(date) && time !== '00:00:00') return time;
  return time === '00:00:00' ? date : `${date} ${time}`;
}

function columnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
}

type Parts = Map<string, SourceFile>;

async function partText(parts: Parts, name: string): Promise<string> {
  const part = parts.get(name);
  return part ? decodeText(await readWhole(part, workbookBytes, 'a workbook')) : '<missing/>';
}

/** For each cell style, how many digits its number format pads to, as `000000` does for a chart number. */
function paddingsOf(styles: Element): number[] {
  const formats = new Map(
    all(styles, 'styleSheet/numFmts/numFmt').map((format) => {
      const code = attribute(format, '', 'formatCode').replace(/[\\"-]/g, '');
      return [attribute(format, '', 'numFmtId'), /^0{2,30}$/.test(code) ? code.length : 0];
    }),
  );
  return all(styles, 'styleSheet/cellXfs/xf').map(
    (style) => formats.get(attribute(style, '', 'numFmtId')) ?? 0,
  );
}

/** The library gives a number without its format, so zeros that only the format shows are put back here. */
async function restoreZeros(parts: Parts, sheets: Map<string, string[][]>): Promise<void> {
  const paddings = paddingsOf(parseXml(await partText(parts, 'xl/styles.xml')));
  if (!paddings.some(Boolean)) return;
  const targets = all(
    parseXml(await partText(parts, 'xl/_rels/workbook.xml.rels')),
    'Relationships/Relationship',
  );
  for (const sheet of all(parseXml(await partText(parts, 'xl/workbook.xml')), 'workbook/sheets/sheet')) {
    const target = targets.find((link) => attribute(link, '', 'Id') === attribute(sheet, '', 'id'));
    const xml = await partText(parts, attribute(target, '', 'Target').replace(/^(\/xl\/)?/, 'xl/'));
    const rows = sheets.get(sheet.attributes.name ?? '');
    for (const [tag] of xml.matchAll(/<(?:\w+:)?c [^<>]*>/g)) {
      const width = paddings[Number(/ s="(\d+)"/.exec(tag)?.[1])];
      if (!width || / t="(?!n")/.test(tag)) continue;
      const [, letters = '', number] = / r="([A-Z]+)(\d+)"/.exec(tag) ?? [];
      const column = columnNumber(letters) - 1;
      const row = rows?.[Number(number) - 1];
      if (row?.[column] && /^\d+$/.test(row[column])) row[column] = row[column].padStart(width, '0');
    }
  }
}

/** The library fills in every cell of a sheet's extent, however few are written. */
const MAX_CELLS = 10_000_000;
const MAX_LARGE_PARTS = 30;

async function checkExtent(entries: SourceFile[]): Promise<void> {
  // The library unzips each large part in a thread of its own, all at once.
  if (entries.filter(({ size }) => size >= MB / 2).length > MAX_LARGE_PARTS)
    throw new Unreadable(
      `It has more than ${MAX_LARGE_PARTS} large sheets or pictures. Save its sheets as CSV UTF-8`,
    );
  for (const part of entries) {
    // Reading a part to its end also proves that it is no larger than the zip declares.
    const bytes = await readWhole(part, workbookBytes, 'a workbook');
    if (!/\.(xml|rels)$/.test(part.name)) continue;
    const xml = decodeText(bytes);
    let [rows, width] = [0, 0];
    for (const [, letters = '', row] of xml.matchAll(/<(?:\w+:)?(?:c|row) (?:[^<>]* )?r="([A-Z]*)(\d+)"/g)) {
      rows = Math.max(rows, Number(row));
      width = Math.max(width, columnNumber(letters));
    }
    if (rows * Math.max(width, 1) > MAX_CELLS)
      throw new Unreadable('A sheet spans more than the limit of 10,000,000 cells. Save it as CSV UTF-8');
  }
}

export async function workbookGrids(file: SourceFile): Promise<Grid[]> {
  const bytes = await readWhole(file, workbookBytes, 'a workbook');
  const entries = await zipEntries(memoryFile(file.name, bytes), workbookBytes);
  const parts: Parts = new Map(entries.map((entry) => [entry.name, entry]));
  await checkExtent(entries);
  const read = await readWorkbook(bytes).catch(() => {
    throw new Unreadable('The workbook is damaged. Open it, and save it again');
  });
  const sheets = new Map(read.map(({ sheet, data }) => [sheet, data.map((row) => row.map(cellText))]));
  await restoreZeros(parts, sheets);
  const filled = [...sheets].filter(([, rows]) => rows.length > 0);
  if (filled.length === 0) throw new Unreadable('The workbook is empty');
  return filled.map(([sheet, rows]) => ({ name: `${file.name}, sheet ${sheet}`, rows: () => rows }));
}
