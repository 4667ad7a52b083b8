import { defineConfig } from '@playwright/test';
import e2e from '../e2e/playwright.config.js';

// A zone where it is late morning now, so that the farm's work falls in daylight.
const hoursAhead = 11 - new Date().getUTCHours();
const timezoneId = `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;

export default defineConfig(e2e, { timeout: 900_000, use: { timezoneId } });
