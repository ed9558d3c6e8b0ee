export const HEADER_SIZE = 54;
export const CELL_HEIGHT = 45;
export const MIN_CELL_WIDTH = 52;
