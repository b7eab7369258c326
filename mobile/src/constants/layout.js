export const GUTTER = 16;
export const GAP = 12;
export const MIN_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 72;
export const MIN_BOTTOM_MARGIN = 12;
/** The text scale limit for controls whose size is fixed, such as calendar cells and tab labels. */
export const COMPACT_FONT_SCALE = 1.3;
