export const PHOTO_MAX_EDGE_PX = 2048;
export const PHOTO_QUALITY = 0.75;
export const MAX_CAPTION_LENGTH = 500;
export const MAX_FILE_NAME_LENGTH = 255;
/** For one draft or form field. */
export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_VIEWER_SCALE = 3;
