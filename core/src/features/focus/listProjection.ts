import type { Viewer } from '../../offline/projection';
import { applyToList, type RowChange } from '../../offline/rowChanges';
import type { Today } from '../../schemas/today';

type FocusList = Pick<Today, 'focus' | 'waiting'>;

export function applyToFocusList(
  { focus, waiting }: FocusList,
  changes: readonly RowChange[],
  viewer: Viewer,
): FocusList {
  return {
    focus: applyToList(focus, changes, 'focusItems', { belongs: (item) => item.date === viewer.deviceDay }),
    waiting,
  };
}
