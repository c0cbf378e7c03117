/** A phone is updated by its store. */
export const isOutdated = async () => false;

export async function applyUpdate() {}
