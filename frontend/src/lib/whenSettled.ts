const SETTLE_MS = 1_000;

let settle: () => void;
const settled = new Promise<void>((resolve) => (settle = resolve));

/** Resolves once the first screen has had the network and the processor to itself for a moment. */
export function whenSettled(): Promise<void> {
  return settled;
}

export function noteFirstScreenShown(): () => void {
  const timer = setTimeout(settle, SETTLE_MS);
  return () => clearTimeout(timer);
}
