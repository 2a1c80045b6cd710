/** A page has no say over the browser's image cache. */
export const clearImageCache = async (): Promise<unknown> => undefined;
