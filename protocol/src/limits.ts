export const MAX_BODY_BYTES = 16 * 1024;
export const MAX_FRAME_BYTES = 4 * 1024;

export const MAX_TAG_COUNT = 5_000;
export const MAX_REPORTS_IN_FLIGHT = 32;
export const EVENT_PAGE_SIZE = 50;

// Lengths count Unicode code points.
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 100;
export const MAX_APARTMENT_NUMBER_LENGTH = 200;
export const MAX_UNIT_LABEL_LENGTH = 100;
export const MAX_TAG_LABEL_LENGTH = 40;
export const MAX_CODE_LENGTH = 200;
export const MAX_DEVICE_TEXT_LENGTH = 200;
export const MAX_PUSH_TOKEN_LENGTH = 4_096;
