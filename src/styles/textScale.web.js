/** A browser applies the pupil's text size to the root element only, so the app passes it on. */
export const OWN_TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
