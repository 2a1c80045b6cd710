export function useUploadLane(): void {}
