/** What the app multiplies its own font sizes by. A phone applies the pupil's text size itself. */
export const OWN_TEXT_SCALE = 1;
