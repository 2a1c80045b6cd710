import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, Section } from '@/components/ui';
import { changeSecurity, useAccountSecurity } from '@/hooks/useAccountSecurity';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { useWorkspace } from '@/hooks/useWorkspace';
import { askToConfirm } from '@/services/confirm';
import { PasswordSheet } from './PasswordSheet';
import { ProveAddressSheet } from './ProveAddressSheet';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const { email } = useMe().user;
  const account = useAccountSecurity();
  const hasMail = useRead('GET /auth/ways', {}).data?.codes === 'mail';
  const { run, isBusy, problem } = useAction();
  const [sheet, setSheet] = useState<'password' | 'prove' | null>(null);
  const close = (): void => setSheet(null);

  async function startProving(): Promise<void> {
    await api.request('POST /auth/code', { email });
    setSheet('prove');
  }

  async function signOutOthers(): Promise<void> {
    const isSure = await askToConfirm({
      title: t('settings.devices.title'),
      message: t('settings.devices.effect'),
      confirmLabel: t('settings.devices.confirm'),
    });
    if (isSure) await changeSecurity('POST /auth/logout-others', {});
  }

  return (
    <Section icon="lock-closed" title={t('settings.account')}>
      {hasMail && account?.emailProven === false && (
        <ListRow
          icon="mail-unread"
          tone="warning"
          title={t('settings.prove.title')}
          subtitle={t('settings.prove.why')}
          onPress={() => isBusy || run(startProving)}
        />
      )}
      <ListRow
        icon="key"
        title={t(account?.hasPassword === false ? 'settings.password.set' : 'settings.password.change')}
        onPress={() => setSheet('password')}
      />
      <ListRow
        icon="phone-portrait"
        title={t('settings.devices.action')}
        subtitle={account && t('settings.devices.count', { count: account.otherDevices })}
        onPress={() => run(signOutOthers)}
      />
      {problem && <Notice tone="danger" text={problem} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'prove' && <ProveAddressSheet email={email} onClose={close} />}
    </Section>
  );
}
