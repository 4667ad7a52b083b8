export const RADIUS = 12;
export const PADDING = 16;
export const GAP = 12;

export const TARGET = 48;
// Machine controls are worked with gloves on.
export const CONTROL_TARGET = 56;

const CONTENT_WIDTH = 720;
export const TABLET_WIDTH = 768;

/** How far system text may enlarge a label that has to stay on one line. */
export const MAX_LABEL_SCALE = 1.3;

/** A centred column, no wider than is easy to read. */
export const COLUMN = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' };
