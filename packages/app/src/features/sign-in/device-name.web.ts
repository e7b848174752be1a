/** The server names a browser from its User-Agent header. */
export const DEVICE_NAME: string | undefined = undefined;
