export const DEFAULT_SERVER_URL: string | null = window.location.origin;
