import type { Language } from '@worktime/domain';
import { stringify } from 'csv-stringify/sync';
import type { FileBytes } from './render.ts';

export type CsvRow = Record<string, string | number | null | undefined>;

/** As Excel opens it in that language. Numbers stay numbers, and text never becomes a formula. */
export function csvFile(
  headers: Record<string, string>,
  rows: CsvRow[],
  language: Language,
): FileBytes {
  const isFinnish = language === 'fi';
  const text = stringify(rows, {
    bom: true,
    header: true,
    columns: headers,
    delimiter: isFinnish ? ';' : ',',
    record_delimiter: 'windows',
    // With Windows line ends the library no longer quotes a lone line feed by itself.
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: { number: (value) => (isFinnish ? String(value).replace('.', ',') : String(value)) },
  });
  return new TextEncoder().encode(text);
}
