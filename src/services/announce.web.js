/** A browser's screen reader says alerts and live regions by itself. */
export function announce() {}
