export function useTimerLinks(): void {}
