import { defineInt, defineString } from 'firebase-functions/params';

export const EVERY_FUNCTION = { region: defineString('FUNCTIONS_REGION'), memory: '512MiB' };

/** A stop must not wait for an instance to start. */
export const STOP_PATH = { minInstances: defineInt('WARM_INSTANCES') };

export const STREAMING = { timeoutSeconds: 3600 };

/** Routes, trails and task files are held whole in memory while they are worked on. */
export const HEAVY = { memory: '2GiB', concurrency: 4, timeoutSeconds: 120 };
