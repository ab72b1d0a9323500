/** In Unicode code points. */
export const MAX_TITLE_LENGTH = 40;
export const MAX_REFLECTION_LENGTH = 200;
export const MAX_COMMENT_LENGTH = 200;
export const MAX_DESIGN_COUNT = 2000;
export const MAX_MAZE_COUNT = 500;
export const MIN_SHARED_TITLE_LENGTH = 3;
export const MAX_DESCRIPTION_LENGTH = 300;
export const MAX_TAG_COUNT = 5;
export const MIN_TAG_LENGTH = 2;
export const MAX_TAG_LENGTH = 20;
export const MAX_CLASS_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 40;
