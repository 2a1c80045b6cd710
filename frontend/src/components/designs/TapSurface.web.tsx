import type { CSSProperties, ReactElement } from 'react';
import { CENTRE, spotAt } from './spots';
import type { TapSurfaceProps } from './TapSurface';

/** A plain button, which keeps the gesture library out of the web build. A key press falls in the centre. */
export function TapSurface({ label, onTap }: TapSurfaceProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      style={surface}
      onClick={({ currentTarget, clientX, clientY, detail }) => {
        const box = currentTarget.getBoundingClientRect();
        onTap(detail === 0 ? CENTRE : spotAt(clientX - box.left, clientY - box.top, box));
      }}
    />
  );
}

const surface: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  background: 'none',
  cursor: 'crosshair',
};
