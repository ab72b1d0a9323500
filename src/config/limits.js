/** In Unicode code points. */
export const MAX_TITLE_LENGTH = 40;
export const MAX_REFLECTION_LENGTH = 200;
export const MAX_COMMENT_LENGTH = 200;
export const MAX_DESIGN_COUNT = 2000;
