/** Matches the path and query of the app's own pages, and no API route, share link or tester page. */
export const APP_PAGE_PATTERN = /^\/($|\?|(org|project|settings|sign-in)($|[/?]))/;
