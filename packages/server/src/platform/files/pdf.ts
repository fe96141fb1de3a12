import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import type { Language } from '@worktime/domain';
import PDFDocument from 'pdfkit';
import type { FileBytes } from './render.ts';

export interface Column {
  title: string;
  /** In points. The one column without a width takes what is left. */
  width?: number;
  align?: 'right';
}

export interface Row {
  cells: string[];
  /** Text too long for a column. It goes under the cells, across the table. */
  below?: string;
  style?: 'total' | 'faint';
}

export interface Letterhead {
  title: string;
  language: Language;
  /** Repeated at the top of every page. */
  header: [left: string, right: string];
  footer: (page: number) => [left: string, right: string];
}

// PDF's built-in fonts lose Cyrillic and the minus sign.
const font = (name: string): string =>
  fileURLToPath(import.meta.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));
const fonts = { regular: font('DejaVuSansCondensed'), bold: font('DejaVuSansCondensed-Bold') };

const colours = {
  ink: '#211d1c',
  faint: '#635b57',
  rule: '#d9d3cd',
  band: '#f3f0ec',
  accent: '#a3163b',
};
const MARGIN = 36;
const TOP = 56;
const BOTTOM = 44;
const CELL_PADDING = 3;
const TABLE_TEXT = 8;
const LINE_HEIGHT = 9.4;

/** A business document in landscape A4: headings, text and tables that repeat their header. */
export class PdfDocument {
  readonly #pdf: PDFKit.PDFDocument;
  readonly #letterhead: Letterhead;
  readonly #bytes: Promise<Buffer>;
  #pages = 0;
  #subject = '';
  #y = TOP;

  constructor(letterhead: Letterhead) {
    this.#letterhead = letterhead;
    this.#pdf = new PDFDocument({
      size: 'A4',
      layout: 'landscape',
      margin: 0,
      autoFirstPage: false,
      font: fonts.regular,
      lang: letterhead.language,
      info: { Title: letterhead.title },
    });
    this.#pdf.registerFont('regular', fonts.regular).registerFont('bold', fonts.bold);
    this.#bytes = buffer(this.#pdf);
  }

  get #width(): number {
    return this.#pdf.page.width - 2 * MARGIN;
  }

  /** `subject` names whose page it is, on this page and on those that continue it. */
  page(subject = this.#subject): void {
    this.#subject = subject;
    const pdf = this.#pdf.addPage();
    this.#pages += 1;
    const [left, right] = this.#letterhead.header;
    // The subject comes first, since a long line loses its end.
    this.#margin([subject ? `${subject} · ${left}` : left, right], 26);
    this.#margin(this.#letterhead.footer(this.#pages), pdf.page.height - 30);
    this.#rule(40, colours.accent, 1);
    this.#y = TOP;
  }

  heading(text: string, size: 'large' | 'small'): void {
    // A heading keeps its table's header and first row with it.
    this.#makeRoom(size === 'large' ? 90 : 76);
    this.#flow(text, 'bold', size === 'large' ? 17 : 10.5, colours.ink, size === 'large' ? 0 : 10);
  }

  paragraph(text: string, style: 'plain' | 'faint' = 'plain'): void {
    this.#flow(text, 'regular', 8.5, style === 'faint' ? colours.faint : colours.ink, 0);
  }

  table(columns: Column[], rows: Row[]): void {
    const spare = this.#width - columns.reduce((sum, { width = 0 }) => sum + width, 0);
    const sized = columns.map((column) => ({ ...column, width: column.width ?? spare }));
    const header: Row = { cells: columns.map(({ title }) => title), style: 'total' };
    this.#y += 2;
    this.#row(sized, header);
    for (const row of rows) this.#row(sized, row, header);
    this.#y += 8;
  }

  async finish(): Promise<FileBytes> {
    this.#pdf.end();
    return new Uint8Array(await this.#bytes);
  }

  #row(columns: (Column & { width: number })[], row: Row, header?: Row): void {
    const pdf = this.#pdf;
    const setFont = (): void =>
      void pdf.font(row.style === 'total' ? 'bold' : 'regular', TABLE_TEXT);
    setFont();
    const cells = columns.map(({ width, align }, index) => {
      const text = withoutLineBreaks(row.cells[index]);
      const room = width - 2 * CELL_PADDING;
      const textWidth = pdf.widthOfString(text);
      // Wrapping is slow, and nearly every cell fits on one line.
      const height = textWidth > room ? pdf.heightOfString(text, { width: room }) : LINE_HEIGHT;
      return { text, width, room, align, textWidth, height };
    });
    const tableWidth = columns.reduce((sum, { width }) => sum + width, 0);
    const cellsHeight = Math.max(...cells.map((cell) => cell.height)) + 2 * CELL_PADDING;
    const below = withoutLineBreaks(row.below);
    const across = { width: tableWidth - 2 * CELL_PADDING };
    const height = cellsHeight + (below ? pdf.heightOfString(below, across) + CELL_PADDING : 0);
    if (this.#makeRoom(height) && header) this.#row(columns, header);

    setFont();
    if (row.style === 'total') pdf.rect(MARGIN, this.#y, tableWidth, height).fill(colours.band);
    pdf.fillColor(row.style === 'faint' ? colours.faint : colours.ink);
    let x = MARGIN + CELL_PADDING;
    const y = this.#y + CELL_PADDING;
    for (const { text, width, room, align, textWidth } of cells) {
      if (textWidth > room) pdf.text(text, x, y, { width: room, align });
      else if (text) pdf.text(text, align ? x + room - textWidth : x, y, { lineBreak: false });
      x += width;
    }
    if (below) pdf.text(below, MARGIN + CELL_PADDING, this.#y + cellsHeight, across);
    this.#y += height;
    this.#rule(this.#y, colours.rule, 0.5, MARGIN + tableWidth);
  }

  #flow(
    text: string,
    face: keyof typeof fonts,
    size: number,
    colour: string,
    spaceAbove: number,
  ): void {
    const options = { width: this.#width };
    const height = this.#pdf.font(face, size).heightOfString(text, options);
    if (!this.#makeRoom(spaceAbove + height)) this.#y += spaceAbove;
    this.#pdf.font(face, size).fillColor(colour).text(text, MARGIN, this.#y, options);
    this.#y += height + 4;
  }

  /** Whether it had to turn the page. */
  #makeRoom(height: number): boolean {
    const isFull = this.#y + height > this.#pdf.page.height - BOTTOM && this.#y > TOP;
    if (isFull) this.page();
    return isFull;
  }

  #margin([left, right]: [string, string], y: number): void {
    const pdf = this.#pdf.font('regular', TABLE_TEXT).fillColor(colours.faint);
    const rightWidth = pdf.widthOfString(right);
    pdf.text(left, MARGIN, y, {
      width: this.#width - rightWidth - 20,
      height: LINE_HEIGHT,
      ellipsis: true,
    });
    pdf.text(right, MARGIN + this.#width - rightWidth, y, { lineBreak: false });
  }

  #rule(y: number, colour: string, thickness: number, until = MARGIN + this.#width): void {
    this.#pdf.moveTo(MARGIN, y).lineTo(until, y).lineWidth(thickness).stroke(colour);
  }
}

/** A row is never split between pages, so its text must not grow taller than one. */
function withoutLineBreaks(text = ''): string {
  return text.replaceAll(/[\t\n\v\f\r\u0085\u2028\u2029]+/g, ' ');
}
