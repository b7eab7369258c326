const CELLS_PER_DEGREE = 4;

export const ROW_COUNT = 180 * CELLS_PER_DEGREE;
export const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;

export function findGridCell({ latitude, longitude }) {
  return {
    rowIndex: Math.min(Math.floor((latitude + 90) * CELLS_PER_DEGREE), ROW_COUNT - 1),
    columnIndex: Math.floor((longitude + 180) * CELLS_PER_DEGREE) % COLUMN_COUNT,
  };
}

/** Returns the position of a fractional row and column. Whole numbers are a cell's south-west corner. */
export function getGridPosition(row, column) {
  return { latitude: row / CELLS_PER_DEGREE - 90, longitude: column / CELLS_PER_DEGREE - 180 };
}
