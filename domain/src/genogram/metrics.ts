/** Lengths are in diagram units, which equal points at scale 1. The x and y of a person are the symbol's centre. */
export const SYMBOL_RADIUS = 22;
export const COLUMN_WIDTH = 96;
export const ROW_HEIGHT = 192;
export const GRID_SIZE = 12;

/** The extent of a person, with the years above the symbol and the name below it, relative to the centre. */
export const PERSON_TOP = -44;
export const PERSON_BOTTOM = 80;
