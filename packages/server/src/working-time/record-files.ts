import type { Language, WorkingTimeRecord } from '@worktime/domain';
import { wordsFor } from '@worktime/language';
import type { FileBytes } from '../platform/files/render.ts';
import { recordCsv } from './record-csv.ts';
import { recordPdf } from './record-pdf.ts';

// The entry points of the rendering thread, one for each format.

interface Order {
  record: WorkingTimeRecord;
  language: Language;
}

export function pdf({ record, language }: Order): Promise<FileBytes> {
  return recordPdf(record, wordsFor(language, record.timezone));
}

export function csv({ record, language }: Order): FileBytes {
  return recordCsv(record, wordsFor(language, record.timezone));
}
