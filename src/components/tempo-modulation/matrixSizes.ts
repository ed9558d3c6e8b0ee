export const ROW_HEADER_WIDTH = 56;
export const COLUMN_HEADER_HEIGHT = 40;
export const CELL_GAP = 3;
/** Both include the gap. */
export const MIN_CELL_HEIGHT = 47;
export const MIN_CELL_WIDTH = 52;

/** The size of cell that fills `room` with whole cells, of which there are only `count`. */
export function wholeCellSize(room: number, minSize: number, count: number): number {
  return room / Math.min(count, Math.max(1, Math.floor(room / minSize)));
}
