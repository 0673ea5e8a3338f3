export const MAX_LIBRARY_NAME_LENGTH = 60;
export const MAX_FIELD_LABEL_LENGTH = 40;
export const MAX_FIELD_COUNT = 50;
export const MAX_OPTION_COUNT = 500;
export const MAX_VALUE_LENGTH = 100_000;
export const MAX_PHOTOS_PER_FIELD = 100;
export const MAX_PHOTO_DIMENSION = 2048;
export const MAX_RATING = 5;
/** Every decimal of up to 15 significant digits survives a round trip through a float. */
export const MAX_SIGNIFICANT_DIGITS = 15;
export const MIN_PASSWORD_LENGTH = 4;
export const MAX_PASSWORD_LENGTH = 64;
export const DELETED_RECORD_RETENTION_DAYS = 30;
