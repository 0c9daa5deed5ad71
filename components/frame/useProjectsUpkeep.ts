export function useProjectsUpkeep(): void {}
