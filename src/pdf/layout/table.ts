import { sumBy } from '../../domain/counting/sum';
import { html, type Html, type HtmlValue, renderUserText } from './html';

export const NO_VALUE = '–';

/**
 * WebKit, which prints on iOS, neither repeats a table's header nor avoids row breaks. So a long
 * table is split into unbreakable blocks, each with its own header. Four fit the smallest page, so
 * a block that moves to the next page leaves about a quarter of a page empty at most.
 */
const BLOCK_LINE_COUNT = 13;
const PAGE_LINE_COUNT = 4 * BLOCK_LINE_COUNT;
const NOTE_CHARACTERS_PER_LINE = 105;
/** The capacity of the narrowest column that holds a user's text. */
const CELL_CHARACTERS_PER_LINE = 32;

export interface Column {
  title: string;
  /** The columns without one share the remaining width. */
  widthPercent?: number;
  isNumeric?: boolean;
}

export interface TableRow {
  cells: readonly HtmlValue[];
  /** The text of a cell that may wrap, for the estimate of the row's height. */
  wrappingText?: string;
  /** Printed under the cells, from the second column on. */
  note?: string;
  isMuted?: boolean;
}

export interface Table {
  columns: readonly Column[];
  rows: readonly TableRow[];
  totalCells?: readonly HtmlValue[];
}

function estimateLineCount({ wrappingText = '', note }: TableRow): number {
  const paragraphs = note ? note.split('\n') : [];
  return paragraphs.reduce(
    (sum, text) => sum + Math.floor(text.length / NOTE_CHARACTERS_PER_LINE) + 1,
    Math.max(Math.ceil(wrappingText.length / CELL_CHARACTERS_PER_LINE), 1),
  );
}

export function estimatePageCount(rows: readonly TableRow[]): number {
  let pageCount = 0;
  let freeLineCount = 0;
  for (const lineCount of rows.map(estimateLineCount)) {
    if (lineCount > freeLineCount) {
      pageCount += 1;
      freeLineCount = PAGE_LINE_COUNT;
    }
    freeLineCount -= lineCount;
  }
  return pageCount;
}

/** Returns blocks of about equal height, so that the last one is no single row. */
function splitIntoBlocks(rows: readonly TableRow[]): TableRow[][] {
  const lineCount = sumBy(rows, estimateLineCount);
  const blockCount = Math.ceil(lineCount / BLOCK_LINE_COUNT);
  const blocks = Array.from({ length: blockCount }, (): TableRow[] => []);
  let lineIndex = 0;
  for (const row of rows) {
    blocks[Math.floor((lineIndex * blockCount) / lineCount)]?.push(row);
    lineIndex += estimateLineCount(row);
  }
  return blocks.filter((block) => block.length > 0);
}

export function renderTable({ columns, rows, totalCells }: Table): Html {
  const classNames = columns.map(({ isNumeric }) => (isNumeric ? 'numeric' : 'text'));

  const renderHeaderCell = ({ title, widthPercent }: Column, index: number) => {
    const width = widthPercent ? `${widthPercent}%` : 'auto';
    return html`<th class="${classNames[index]}" style="width: ${width}">${title}</th>`;
  };
  const renderCells = (cells: readonly HtmlValue[]) =>
    cells.map((cell, index) => html`<td class="${classNames[index]}">${cell}</td>`);
  const renderNote = (note: string) =>
    html`<tr>
      <td></td>
      <td class="note" colspan="${columns.length - 1}">${renderUserText(note)}</td>
    </tr>`;
  // One body per row keeps a note on the same page as its cells.
  const renderRow = ({ cells, note, isMuted }: TableRow) =>
    html`<tbody class="${isMuted && 'muted'}">
      <tr>
        ${renderCells(cells)}
      </tr>
      ${note && renderNote(note)}
    </tbody>`;

  return html`<table>
    <thead>
      <tr>
        ${columns.map(renderHeaderCell)}
      </tr>
    </thead>
    ${rows.map(renderRow)}
    ${
      totalCells &&
      html`<tbody class="total">
        <tr>
          ${renderCells(totalCells)}
        </tr>
      </tbody>`
    }
  </table>`;
}

/** A titled part of the document that stays on one page. */
export function renderSection(title: HtmlValue, content: HtmlValue): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** Renders a table of any length as one section per block. The total follows the last row. */
export function renderPagedTable(title: string, { columns, rows, totalCells }: Table): Html[] {
  return splitIntoBlocks(rows).map((blockRows, index, blocks) => {
    const isLast = index === blocks.length - 1;
    return html`<section class="${!isLast && 'continued'}">
      ${index === 0 && html`<h2>${title}</h2>`}
      ${renderTable({ columns, rows: blockRows, totalCells: isLast ? totalCells : undefined })}
    </section>`;
  });
}
