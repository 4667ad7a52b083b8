/** Three passes and two headland turns that spell an S, with the machine at their head. */
export const BRAND_MARK = {
  size: 100,
  track: 'M22 76H63a13 13 0 0 0 0-26H37a13 13 0 0 1 0-26H54',
  trackWidth: 7,
  swathWidth: 22,
  swathOpacity: 0.26,
  machine: 'M68 13L90 24L68 35L73 24Z',
};
