import { html, type Html, type HtmlValue, renderUserText } from './html';

export const NO_VALUE = '–';

/**
 * WebKit, which prints on iOS, neither repeats a table's header nor avoids row breaks. So a long
 * table is split into unbreakable blocks that fit the smallest page, each with its own header.
 */
const MAX_BLOCK_LINE_COUNT = 54;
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

/** Returns the rows of each page. */
export function splitIntoBlocks(rows: readonly TableRow[]): TableRow[][] {
  let block: TableRow[] = [];
  let blockLineCount = 0;
  const blocks = [block];
  for (const row of rows) {
    const rowLineCount = estimateLineCount(row);
    if (block.length > 0 && blockLineCount + rowLineCount > MAX_BLOCK_LINE_COUNT) {
      block = [];
      blockLineCount = 0;
      blocks.push(block);
    }
    block.push(row);
    blockLineCount += rowLineCount;
  }
  return blocks;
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

/** Renders a table of any length as one section per page. The total follows the last row. */
export function renderPagedTable(title: string, table: Table): Html[] {
  return splitIntoBlocks(table.rows).map((rows, index, blocks) => {
    const totalCells = index === blocks.length - 1 ? table.totalCells : undefined;
    return renderSection(
      blocks.length > 1 ? `${title} (${index + 1}/${blocks.length})` : title,
      renderTable({ columns: table.columns, rows, totalCells }),
    );
  });
}
