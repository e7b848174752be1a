/** Every file in these directories has a content hash in its name. */
export const HASHED_URL_PATTERN = /^\/(_expo\/static|assets)\//;
