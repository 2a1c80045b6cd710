import { updated } from '@cockpit/core/offline/rowChanges';
import { activityItemTypes, mutedTypesWith } from '@cockpit/core/rules/notifications';
import type { ActivityEntry, ActivityType } from '@cockpit/core/schemas/activity';
import type { Member } from '@cockpit/core/schemas/teams';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { queueEdit } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { itemLink, links } from '@/lib/links';
import { systemAlerts, type Alert } from '@/services/alerts';
import { CATCH_UP_LIMIT, createLocalPush } from '@/services/push';
import { showSnack } from '@/store/snackbar';
import { useMe } from './useMe';
import { useWorkspace } from './useWorkspace';

function alertFor(entries: ActivityEntry[]): Alert {
  const [only] = entries;
  if (only && entries.length === 1) {
    return {
      id: only.id,
      text: only.summary,
      href: String(itemLink(activityItemTypes[only.type], only.refId)),
    };
  }
  const text =
    entries.length > CATCH_UP_LIMIT
      ? t('notifications.missedMany', { count: CATCH_UP_LIMIT })
      : t('notifications.missed', { count: entries.length });
  return { id: 'missed', text, href: links.activity };
}

async function raise(alert: Alert): Promise<void> {
  if (await systemAlerts.show(alert).catch(() => false)) return;
  showSnack({
    message: alert.text,
    action: { label: t('notifications.open'), onPress: () => router.navigate(alert.href) },
  });
  // A phone asks the first time that there is something to tell. A browser only asks from a button.
  if (Platform.OS !== 'web') await systemAlerts.askPermission().catch(() => false);
}

export function useNotifications(): void {
  const workspace = useWorkspace();
  const teamId = useMe().team.id;
  useEffect(() => {
    const push = createLocalPush(workspace, teamId);
    push.onReceive((entries) => void raise(alertFor(entries)));
    const stops = [push.register(), systemAlerts.onTap((href) => router.navigate(href))];
    return () => stops.forEach((stop) => stop());
  }, [workspace, teamId]);
}

export function toggleNotifications(member: Member, type: ActivityType, enabled: boolean): void {
  queueEdit(
    'PATCH /notification-toggles',
    { type, enabled },
    {
      label: t('notifications.toggleLabel', { type: t(`notifications.types.${type}`) }),
      changes: [updated('members', member, { mutedTypes: mutedTypesWith(member, type, enabled) })],
    },
  );
}
