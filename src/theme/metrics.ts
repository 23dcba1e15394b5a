export const PAGE_GUTTER = 20;
export const SECTION_GAP = 14;
export const CARD_RADIUS = 16;
export const CONTROL_RADIUS = 12;
export const MIN_TOUCH_SIZE = 48;
export const FIELD_HEIGHT = 56;
export const CARD_SHADOW = '0 1px 4px rgba(16, 24, 40, 0.12)';
