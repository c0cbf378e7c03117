/** A phone types on the app's keypad. */
export const watchKeys = () => () => {};
