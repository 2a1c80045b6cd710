export function useCalendarFollowUp(): void {}
