import { XMLParser } from 'fast-xml-parser';
import { IMPORT_LIMITS } from '../../../../src/models/imports/limits';
import { Unreadable } from '../records/record';
import { tidy } from '../records/text';

export interface Element {
  name: string;
  attributes: Record<string, string | undefined>;
  content: (Element | string)[];
}

type Parsed = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  // Or 02134 would become 2134.
  parseTagValue: false,
  trimValues: false,
  htmlEntities: true,
  processEntities: { maxTotalExpansions: Infinity, maxExpandedLength: Infinity },
  maxNestedTags: IMPORT_LIMITS.xmlDepth,
});

function contentOf(nodes: Parsed[]): Element['content'] {
  return nodes.map((node) => {
    if ('#text' in node) return String(node['#text']);
    const name = Object.keys(node).find((key) => key !== ':@') ?? '';
    const attributes = (node[':@'] ?? {}) as Element['attributes'];
    return { name, attributes, content: contentOf(node[name] as Parsed[]) };
  });
}

/** Parses a document. One that declares entities is refused, so none is ever fetched or expanded. */
export function parseXml(text: string): Element {
  if (/<!ENTITY/i.test(text)) throw new Unreadable('The XML declares entities, which are not allowed');
  try {
    return { name: '', attributes: {}, content: contentOf(parser.parse(text.trimStart(), true) as Parsed[]) };
  } catch (error) {
    const { message } = error as Error;
    throw new Unreadable(
      /nested/i.test(message)
        ? `The XML is nested deeper than the limit of ${IMPORT_LIMITS.xmlDepth} levels`
        : `The XML is not well formed (${tidy(message.slice(0, 200))})`,
    );
  }
}

/** The elements at a path of names, such as `patient/name`. */
export function all(from: Element | undefined, path: string): Element[] {
  let level = from ? [from] : [];
  for (const name of path.split('/'))
    level = level.flatMap(({ content }) =>
      content.filter((child): child is Element => typeof child !== 'string' && child.name === name),
    );
  return level;
}

export function first(from: Element | undefined, path: string): Element | undefined {
  return all(from, path)[0];
}

export function attribute(from: Element | undefined, path: string, name: string): string {
  return tidy((path ? first(from, path) : from)?.attributes[name]);
}

/** Every element below this one that passes a test, in document order. */
export function descendants(
  from: Element,
  test: (element: Element) => boolean,
  found: Element[] = [],
): Element[] {
  for (const child of from.content) {
    if (typeof child === 'string') continue;
    if (test(child)) found.push(child);
    descendants(child, test, found);
  }
  return found;
}

const BREAKS: Record<string, string | undefined> = {
  td: ' ',
  th: ' ',
  br: '\n',
  tr: '\n',
  item: '\n',
  paragraph: '\n',
  caption: '\n',
};

function rawText({ name, content }: Element): string {
  const inner = content.map((child) =>
    typeof child === 'string' ? child.replace(/\s+/g, ' ') : rawText(child),
  );
  return inner.join('') + (Object.hasOwn(BREAKS, name) ? BREAKS[name] : '');
}

export function textOf(element: Element | undefined): string {
  return element ? tidy(rawText(element)) : '';
}

/** An element's text with a line for each paragraph, list item or table row. */
export function linesOf(element: Element | undefined): string[] {
  return element ? rawText(element).split('\n').map(tidy).filter(Boolean) : [];
}
