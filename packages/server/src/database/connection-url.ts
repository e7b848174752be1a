/**
 * Makes pg read `sslmode` as libpq does, so that one URL serves Taptrail, psql and pg_dump. By
 * default pg treats `require` as `verify-full`, and libpq rejects the parameter that changes this.
 */
export function enableLibpqSslModes(url: string): string {
  const hasLibpqMode = /[?&]sslmode=(prefer|require|verify-ca)(&|$)/.test(url);
  return hasLibpqMode ? `${url}&uselibpqcompat=true` : url;
}
