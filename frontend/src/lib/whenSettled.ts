const SETTLE_MS = 1_500;

let settled: Promise<void> | undefined;

/** Resolves once the first screen has had the network and the processor to itself for a moment. */
export function whenSettled(): Promise<void> {
  return (settled ??= new Promise((resolve) => setTimeout(resolve, SETTLE_MS)));
}
