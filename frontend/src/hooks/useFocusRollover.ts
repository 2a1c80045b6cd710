export function useFocusRollover(): void {}
