import { formatNumber } from '@/lib/format';

const MOST_STEPS = 5;
const DIGIT_WIDTH = 7;

/** Round, evenly spaced values that take in 0 and everything from `low` to `high`. */
export function axisTicks(low: number, high: number): number[] {
  const [from, to] = [Math.min(low, 0), Math.max(high, 1)];
  const rough = Math.max((to - from) / MOST_STEPS, 1);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10) * magnitude;
  const first = Math.floor(from / step);
  return Array.from({ length: Math.ceil(to / step) - first + 1 }, (_, index) => (first + index) * step);
}

export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** Day `i` runs from `x(i)` to `x(i + 1)`. */
  x(position: number): number;
  y(value: number): number;
  dayAt(offset: number): number;
}

export interface PlotSize {
  width: number;
  height: number;
  dayCount: number;
  ticks: number[];
}

/** Leaves room for the axes' labels. */
export function layOutPlot({ width, height, dayCount, ticks }: PlotSize): Plot {
  const widest = Math.max(...[ticks[0], ticks.at(-1)].map((tick = 0) => formatNumber(tick).length));
  const box = { left: widest * DIGIT_WIDTH + 8, right: width - 6, top: 24, bottom: height - 22 };
  const dayWidth = (box.right - box.left) / dayCount;
  const [low = 0, high = 1] = [ticks[0], ticks.at(-1)];
  return {
    ...box,
    x: (position) => box.left + position * dayWidth,
    y: (value) => box.bottom - ((value - low) / (high - low)) * (box.bottom - box.top),
    dayAt: (offset) => Math.min(Math.max(Math.floor((offset - box.left) / dayWidth), 0), dayCount - 1),
  };
}

/** An SVG path through the values that are set. A stepped one changes at the start of a day. */
export function linePath(plot: Plot, values: readonly (number | null)[], isStepped = false): string {
  return values.reduce<string>((path, value, position) => {
    if (value === null) return path;
    const [x, y] = [plot.x(position).toFixed(1), plot.y(value).toFixed(1)];
    return path + (!path ? `M${x} ${y}` : isStepped ? `V${y}H${x}` : `L${x} ${y}`);
  }, '');
}
