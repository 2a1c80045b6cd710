const SETTLE_MS = 1_000;

let show: () => void;
let settle: () => void;
const shown = new Promise<void>((resolve) => (show = resolve));
const settled = new Promise<void>((resolve) => (settle = resolve));

/** Resolves once a team's first screen is drawn. */
export const whenShown = (): Promise<void> => shown;

/** Resolves once that screen has had the network and the processor to itself for a moment. */
export const whenSettled = (): Promise<void> => settled;

export function noteFirstScreenShown(): () => void {
  show();
  const timer = setTimeout(settle, SETTLE_MS);
  return () => clearTimeout(timer);
}
