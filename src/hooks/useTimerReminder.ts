export function useTimerReminder(): void {}
