import { hash } from 'node:crypto';

export const sha256 = (text) => hash('sha256', text);

/** Names content: enough bits that two plans or routes never share one by chance. */
export const shortHash = (text) => sha256(text).slice(0, 16);
