import type { ComponentType } from 'react';
import * as parts from './laterParts';

export type LaterParts = typeof parts;

/** A phone has the whole app in its bundle, so there is nothing to wait for. */
export function later<Name extends keyof LaterParts>(name: Name): LaterParts[Name] {
  return ((props: object) => {
    const Part = parts[name] as ComponentType;
    return <Part {...props} />;
  }) as LaterParts[Name];
}

export const laterScreen = later;

export function preloadLaterParts(): void {}
