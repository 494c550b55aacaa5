// Hands over the children of <osm> one at a time, so the XML is never held whole.

import { SaxesParser } from 'saxes';
import { readText } from './readText';

export const TRUNCATED = 'it is truncated. Download it again.';

export interface Element {
  name: string;
  line: number;
  attributes: Record<string, string>;
  children: Element[];
}

export async function forEachElement(
  file: string,
  visit: (element: Element) => void
): Promise<void> {
  const parser = new SaxesParser();
  const open: Element[] = [];

  parser.on('opentag', ({ name, attributes }) => {
    if (open.length === 0 && name !== 'osm') {
      throw new Error(`it holds <${name}>, not OpenStreetMap XML.`);
    }
    open.push({ name, line: parser.line, attributes, children: [] });
  });
  parser.on('closetag', () => {
    const [element] = open.splice(-1);
    if (open.length === 1) visit(element);
    else open.at(-1)?.children.push(element);
  });
  parser.on('error', ({ message }) => {
    throw new Error(`it is not valid OpenStreetMap XML. At line ${message}`);
  });

  for await (const text of readText(file)) parser.write(text);
  if (open.length > 0) throw new Error(TRUNCATED);
  parser.close();
}
