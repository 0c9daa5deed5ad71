export function useRubbingsUpkeep(): void {}
