/** The `options` of a screen that has a close button instead of a back button. */
export const MODAL_OPTIONS = { animation: 'slide_from_bottom' };
