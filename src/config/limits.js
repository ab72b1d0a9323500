/** In Unicode code points. */
export const MAX_TITLE_LENGTH = 40;
