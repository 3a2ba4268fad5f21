import { foldName } from '../../../../src/models/patients/names';
import { descendants, linesOf, textOf, type Element } from '../files/xml';
import { isName } from '../records/wording';
import { joined } from '../records/text';

/** One thing that a section's text for people lists. */
export interface Listing {
  name: string;
  detail: string | null;
  active: boolean;
  /** It stands in a table, under a heading that says what it is. */
  headed: boolean;
}

// The likeliest first.
const NAME_HEADINGS = [
  /^(substance|allergen|agent|causativeagent|allergicto)/,
  /^((active|known)?allerg(y|ies)(name|description|intolerance)?|name|description|drug|medication)$/,
];
const DETAIL_HEADING = /reaction|severity|criticality|comment|note/;
const LABEL = /^(known |active )?allergies: *(?=\S)/i;
const ENDED = /^(inactive|resolved|no longer active|entered in error|deleted)$/i;

function cellsOf(row: Element): Element[] {
  return row.content.filter((cell): cell is Element => typeof cell !== 'string' && /^t[dh]$/.test(cell.name));
}

function isHeadingRow(element: Element): boolean {
  const cells = element.name === 'tr' ? cellsOf(element) : [];
  return cells.length > 1 && cells.every(({ name }) => name === 'th');
}

function withoutHeadings(element: Element): Element {
  const content = element.content.flatMap<Element | string>((child) =>
    typeof child === 'string'
      ? child
      : isHeadingRow(child) || child.name === 'footnote'
        ? []
        : withoutHeadings(child),
  );
  return { ...element, content };
}

/** What a section's text says, without footnotes and the column headings that even an empty table has. */
export function narrativeOf(text: Element | undefined): string {
  return textOf(text && withoutHeadings(text));
}

function tableListings(table: Element): Listing[] {
  const rows = descendants(table, ({ name }) => name === 'tr').map(cellsOf);
  const [top = []] = rows;
  const headings = top.map((cell) => foldName(textOf(cell)));
  const columns = NAME_HEADINGS.map((pattern) => headings.findIndex((heading) => pattern.test(heading)));
  const headed = top.every(({ name }) => name === 'th') || columns.some((index) => index >= 0);
  const column = headed ? columns.find((index) => index >= 0) : 0;
  if (column === undefined) return [];

  // A row with cells of its own kind or number is a remark, or part of a table inside this one.
  const plain = rows.slice(headed ? 1 : 0).filter((cells) => cells.every(({ name }) => name === 'td'));
  return plain
    .filter((cells) => !headed || cells.length === headings.length || plain.length === 1)
    .map((cells) => {
      const texts = cells.map(textOf);
      const details = texts.filter(
        (text, index) =>
          index !== column && isName(text) && (!headed || DETAIL_HEADING.test(headings[index] ?? '')),
      );
      const active = !texts.some((text) => ENDED.test(text));
      return { name: texts[column] ?? '', detail: joined(details), active, headed };
    });
}

/** The rows of a section's tables, or failing any, its list items or lines. */
export function listingsIn(text: Element | undefined): Listing[] {
  const tables = text ? descendants(text, ({ name }) => name === 'table') : [];
  const listings =
    tables.length > 0
      ? tables.flatMap(tableListings)
      : linesOf(text && withoutHeadings(text)).map((line) => ({
          name: line.replace(LABEL, ''),
          detail: null,
          active: true,
          headed: false,
        }));
  return listings.filter(({ name }) => isName(name));
}
