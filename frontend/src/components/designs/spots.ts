import type { Spot } from '@/hooks/useDesigns';

export const CENTRE: Spot = { x: 0.5, y: 0.5 };

const fraction = (offset: number, length: number): number => Math.min(Math.max(offset / length, 0), 1);

export function spotAt(x: number, y: number, { width, height }: { width: number; height: number }): Spot {
  return { x: fraction(x, width), y: fraction(y, height) };
}
