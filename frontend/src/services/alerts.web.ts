import { t } from '@/lib/i18n';
import type { SystemAlerts } from './alerts';

let opener: ((href: string) => void) | null = null;

export const systemAlerts: SystemAlerts = {
  askPermission: async () =>
    'Notification' in window && (await Notification.requestPermission()) === 'granted',

  async show({ id, text, href }) {
    if (!document.hidden || !('Notification' in window) || Notification.permission !== 'granted')
      return false;
    const notification = new Notification(t('common.appName'), { body: text, tag: id });
    notification.onclick = () => {
      window.focus();
      notification.close();
      opener?.(href);
    };
    return true;
  },

  onTap(open) {
    opener = open;
    return () => void (opener = null);
  },
};
