export const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };
