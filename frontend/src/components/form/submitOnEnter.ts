import type { KeyboardEvent } from 'react';
import { Platform, type ViewProps } from 'react-native';
import type { FormStatus } from '@/hooks/useEditForm';

/**
 * Props for the view around a form's fields, so that Enter in a one-line field submits, as in any web form.
 * A phone's return key is left alone: there it is the way to put the keyboard down.
 */
export function submitOnEnter({ submit }: Pick<FormStatus, 'submit'>): ViewProps | null {
  if (Platform.OS !== 'web') return null;
  function onKeyDownCapture(event: KeyboardEvent<HTMLElement>): void {
    const { key, target, currentTarget, nativeEvent } = event;
    // React also brings the events of a sheet that a field has opened.
    const isOwnField = target instanceof HTMLInputElement && currentTarget.contains(target);
    if (key !== 'Enter' || nativeEvent.isComposing || !isOwnField) return;
    event.preventDefault();
    submit();
  }
  return { onKeyDownCapture } as ViewProps;
}
