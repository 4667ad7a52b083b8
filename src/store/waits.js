/** For requests that have the server work on whole routes. */
export const LONG_TIMEOUT_MS = 120_000;

/** The cache saves the link work, but one that hangs must not hold the app up. */
export const CACHE_WAIT_MS = 3000;

export const RETRY_MS = 3000;

export const waitToRetry = () => new Promise((resolve) => setTimeout(resolve, RETRY_MS));
