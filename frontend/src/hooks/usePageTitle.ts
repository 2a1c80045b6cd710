/** Only a browser has a tab to name. */
export function usePageTitle(..._parts: (string | undefined)[]): void {}
