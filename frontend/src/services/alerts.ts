import type Notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import { t } from '@/lib/i18n';

export interface Alert {
  id: string;
  text: string;
  /** The link that a tap opens. */
  href: string;
}

/** The system's own notifications. */
export interface SystemAlerts {
  askPermission(): Promise<boolean>;
  /** False when the system won't show it. */
  show(alert: Alert): Promise<boolean>;
  onTap(open: (href: string) => void): () => void;
}

const PRESSED = 1;
const isGranted = ({ authorizationStatus }: { authorizationStatus: number }): boolean =>
  authorizationStatus > 0;
let opener: ((href: string) => void) | null = null;
let loading: Promise<typeof Notifee | null> | undefined;

function openLink({ notification }: { notification?: { data?: Record<string, unknown> } }): void {
  const href = notification?.data?.href;
  if (typeof href === 'string') opener?.(href);
}

/** Null where the native module is missing, as in Expo Go, where importing it throws. */
function loadNotifee(): Promise<typeof Notifee | null> {
  loading ??= import('@notifee/react-native')
    .then(async ({ default: notifee }) => {
      notifee.onForegroundEvent(({ type, detail }) => type === PRESSED && openLink(detail));
      notifee.onBackgroundEvent(async ({ type, detail }) => void (type === PRESSED && openLink(detail)));
      openLink((await notifee.getInitialNotification()) ?? {});
      return notifee;
    })
    .catch(() => null);
  return loading;
}

export const systemAlerts: SystemAlerts = {
  async askPermission() {
    const notifee = await loadNotifee();
    return notifee !== null && isGranted(await notifee.requestPermission());
  },

  async show({ id, text, href }) {
    const notifee = await loadNotifee();
    if (!notifee || !isGranted(await notifee.getNotificationSettings())) return false;
    const channelId = await notifee.createChannel({ id: 'activity', name: t('notifications.channel') });
    await notifee.displayNotification({
      id,
      title: t('common.appName'),
      // Android reads a notification's body as HTML.
      body: Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text,
      data: { href },
      android: { channelId, pressAction: { id: 'default' } },
    });
    return true;
  },

  onTap(open) {
    opener = open;
    void loadNotifee();
    return () => void (opener = null);
  },
};
