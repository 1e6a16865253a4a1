import { ImportError } from '@/lib/import/errors';

import { assertRowLimit, MAX_HEADER_ROW_COUNT, type Grid, type GridRow } from './grid';
import { createLabelLookup } from './labels';
import { HEADERS, OPTIONAL_COLUMNS, POSITION_REPORT_HEADERS, type Column } from './layouts';
import type { ColumnIndexes, Table } from './table';
import type { SheetLayout } from './types';

/** A row with at most this many headers absent is that layout's header with columns missing. */
const MAX_MISSING_COLUMN_COUNT = 2;

const LAYOUTS = (Object.keys(HEADERS) as SheetLayout[]).map((layout) => {
  const columns = Object.keys(HEADERS[layout]) as Column[];
  return {
    layout,
    requiredColumns: columns.filter((column) => !OPTIONAL_COLUMNS.includes(column)),
    findColumn: createLabelLookup<Column>(
      Object.fromEntries(columns.map((column) => [HEADERS[layout][column], column])),
    ),
  };
});

const isPositionReportHeader = createLabelLookup(
  Object.fromEntries(POSITION_REPORT_HEADERS.map((header) => [header, true])),
);

interface HeaderMatch {
  grid: Grid;
  header: GridRow;
  layout: SheetLayout;
  columnIndexes: ColumnIndexes;
  missingColumns: Column[];
}

function matchHeader(grid: Grid, header: GridRow): HeaderMatch[] {
  return LAYOUTS.map(({ layout, requiredColumns, findColumn }) => {
    const columnIndexes: ColumnIndexes = {};
    header.cells.forEach((cell, columnIndex) => {
      const column = findColumn(cell);
      if (column !== undefined) {
        columnIndexes[column] ??= columnIndex;
      }
    });
    const missingColumns = requiredColumns.filter((column) => !(column in columnIndexes));
    return { grid, header, layout, columnIndexes, missingColumns };
  });
}

function findHeader(grid: Grid): HeaderMatch | undefined {
  return grid.rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .flatMap((row) => matchHeader(grid, row))
    .filter((match) => match.missingColumns.length <= MAX_MISSING_COLUMN_COUNT)
    .sort((first, second) => first.missingColumns.length - second.missingColumns.length)[0];
}

function isPositionReport(grid: Grid): boolean {
  return grid.rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .some((row) => row.cells.some(isPositionReportHeader));
}

/** A value past the header's last field means that an unquoted delimiter shifted the columns. */
function assertFieldCounts(rows: readonly GridRow[], fieldCount: number): void {
  const shiftedRow = rows.find(({ cells }) =>
    cells.slice(fieldCount).some((cell) => cell !== null),
  );
  if (shiftedRow) {
    throw new ImportError(
      'malformedRow',
      { row: shiftedRow.rowNumber },
      `the row has ${shiftedRow.cells.length} fields and the header has ${fieldCount}`,
    );
  }
}

function createTable({ grid, header, layout, columnIndexes, missingColumns }: HeaderMatch): Table {
  const [missingColumn] = missingColumns;
  if (missingColumn !== undefined) {
    const column = HEADERS[layout][missingColumn];
    throw new ImportError('missingColumn', { row: header.rowNumber, column, layout });
  }
  const headerIndex = grid.rows.indexOf(header);
  const rows = grid.rows.slice(headerIndex + 1);
  assertRowLimit(rows.length);
  if (grid.isCsv) {
    assertFieldCounts(rows, header.cells.length);
  }
  return { ...grid, rows, layout, columnIndexes, titleRows: grid.rows.slice(0, headerIndex) };
}

/** Recognises the export by its header, whatever the names of the file and the worksheet. */
export function findTable(grids: readonly Grid[]): Table {
  const matches = grids.map(findHeader).filter((match) => match !== undefined);
  const [match] = matches;
  if (match === undefined) {
    throw new ImportError(grids.some(isPositionReport) ? 'positionReport' : 'unknownSheet');
  }
  // A second worksheet is ambiguous: it can hold more trades or a backup of the first.
  if (matches.length > 1) {
    throw new ImportError('multipleSheets', {}, `${matches.length} worksheets have a B3 header`);
  }
  return createTable(match);
}
