import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { endSession, unsentCount } from '@/lib/session';
import { askToConfirm } from '@/services/confirm';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { run, problem } = useAction();

  async function signOut(): Promise<void> {
    const count = await unsentCount(workspace);
    const question = {
      title: t('account.signOut.title'),
      message: t('account.signOut.unsent', { count }),
      confirmLabel: t('account.signOut.confirm'),
      isDestructive: true,
    };
    if (count === 0 || (await askToConfirm(question))) await endSession();
  }

  return (
    <Column>
      {problem && <Notice tone="danger" text={problem} />}
      <Button
        look="ghost"
        icon="log-out"
        title={t(workspace.demo ? 'account.signOut.demo' : 'account.signOut.action')}
        onPress={() => run(signOut)}
      />
    </Column>
  );
}
