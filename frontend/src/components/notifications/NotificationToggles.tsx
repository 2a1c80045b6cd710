import { activityTypes } from '@cockpit/core/rules/notifications';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Section, Text, Toggle } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { toggleNotifications } from '@/hooks/useNotifications';
import { systemAlerts } from '@/services/alerts';

function PermissionRequest(): ReactElement {
  const { t } = useTranslation();
  const [isAllowed, setAllowed] = useState<boolean | null>(null);
  if (isAllowed === null) {
    const ask = (): Promise<void> => systemAlerts.askPermission().then(setAllowed, () => setAllowed(false));
    return (
      <Button look="ghost" icon="notifications-outline" title={t('notifications.allow')} onPress={ask} />
    );
  }
  return (
    <Notice
      tone={isAllowed ? 'success' : 'info'}
      text={t(isAllowed ? 'notifications.allowed' : 'notifications.refused')}
    />
  );
}

export function NotificationToggles(): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useMe();
  const member = useMembers().current.find(({ userId }) => userId === user.id);
  if (!member) return null;
  return (
    <Section icon="notifications" title={t('notifications.title')}>
      <Card>
        {activityTypes.map((type) => (
          <Toggle
            key={type}
            label={t(`notifications.types.${type}`)}
            value={!member.mutedTypes.includes(type)}
            onChange={(enabled) => toggleNotifications(member, type, enabled)}
          />
        ))}
        <Text variant="meta">{t('notifications.limit')}</Text>
        <PermissionRequest />
      </Card>
    </Section>
  );
}
