// Reads named columns from a CSV file, as a spreadsheet saves it.

import { readFileSync, statSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

const MAX_FILE_MB = 10;
const DELIMITERS = [',', ';', '\t'];
const HEADER_WITHIN_ROWS = 20;
const CSV_OPTIONS = {
  bom: true,
  trim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
};

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  /** By column. An empty cell is undefined. */
  cells: Record<string, string | undefined>;
}

export function readTable(file: string, columns: string[]): TableRow[] {
  if (statSync(file).size > MAX_FILE_MB * 2 ** 20) {
    throw new Error(`${file} is over ${MAX_FILE_MB} MB; split it.`);
  }
  const bytes = readFileSync(file);
  const header = findHeader(bytes, columns);

  return parse(bytes, { ...CSV_OPTIONS, delimiter: header.delimiter })
    .map((row, index) => ({
      number: index + 1,
      row: row.map(cell => cell.trim()),
    }))
    .filter(({ number, row }) => number > header.number && row.some(Boolean))
    .map(({ number, row }) => {
      if (row.slice(header.names.length).some(Boolean)) {
        throw new Error(`Row ${number} has more cells than the header.`);
      }
      const cells = columns.map(column => {
        const text = row[header.names.indexOf(plainName(column))];
        return [column, text || undefined] as const;
      });
      return { number, cells: Object.fromEntries(cells) };
    });
}

/** The row and the delimiter that give the most of the wanted columns. */
function findHeader(bytes: Buffer, columns: string[]) {
  const candidates = DELIMITERS.flatMap(delimiter => {
    const options = { delimiter, quote: false, to: HEADER_WITHIN_ROWS };
    return parse(bytes, { ...CSV_OPTIONS, ...options }).map((row, index) => {
      const names = row.map(plainName);
      const lacking = columns.filter(
        column => names.filter(name => name === plainName(column)).length !== 1
      );
      return { delimiter, number: index + 1, names, lacking };
    });
  });
  const best = candidates
    .sort((a, b) => a.lacking.length - b.lacking.length)
    .at(0);

  if (!best) throw new Error('The file is empty.');
  if (best.lacking.length > 0) {
    throw new Error(
      `The file must be CSV, with a header that names once each: ${best.lacking.join(', ')}.`
    );
  }
  return best;
}

/** "Binding Code", "binding_code" and "bindingCode" are the same column. */
function plainName(name: string): string {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}
