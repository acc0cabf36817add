export const MAX_NOTE_LENGTH = 20_000;
export const MAX_MESSAGE_LENGTH = 4_000;
export const MAX_REASON_LENGTH = 2_000;
export const MAX_MEDIA_BYTES = 25 * 1024 * 1024;
export const MAX_PUSH_ITEM_COUNT = 200;
/** A request fails after this long without sending or receiving anything. */
export const REQUEST_TIMEOUT_MS = 15_000;
/** Shifts are cached for this many days before and after today. */
export const WORKING_SET_DAYS = 7;
