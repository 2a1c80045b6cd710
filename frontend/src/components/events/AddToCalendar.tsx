import type { SprintEvent } from '@cockpit/core/schemas/events';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button, Column, Notice } from '@/components/ui';
import { useCalendarAdding } from '@/hooks/useCalendar';

interface AddToCalendarProps {
  events: readonly SprintEvent[];
  title: string;
  look: 'primary' | 'ghost';
}

/** The button, with the reason below it when nothing could be added. */
export function AddToCalendar({ events, title, look }: AddToCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { add, isBusy, problem } = useCalendarAdding();
  return (
    <Column gap="sm">
      <Button icon="calendar" title={title} look={look} isBusy={isBusy} onPress={() => add(events)} />
      {problem && (
        <Notice tone="danger" text={t(`calendar.${problem}`)}>
          {problem === 'refused' && (
            <Button
              look="ghost"
              icon="settings"
              title={t('calendar.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
    </Column>
  );
}
