export const percentile = (values: readonly number[], share: number) =>
  [...values].sort((a, b) => a - b)[Math.min(values.length - 1, Math.floor(values.length * share))];

export const median = (values: readonly number[]) => percentile(values, 0.5);

export async function timed(run: () => unknown) {
  const start = performance.now();
  await run();
  return performance.now() - start;
}
