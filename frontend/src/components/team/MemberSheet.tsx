import { isLastLead } from '@cockpit/core/rules/members';
import type { Member } from '@cockpit/core/schemas/teams';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { changeMembership, saveRemoval, saveRole } from '@/hooks/useTeamEdits';
import { wrappable } from '@/lib/wrappable';
import { askToConfirm } from '@/services/confirm';

export function MemberSheet({ member, onClose }: { member: Member; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { user, team, isLead } = useMe();
  const { current } = useMembers();
  const { run, isBusy, problem } = useAction();
  const isSelf = member.userId === user.id;
  const isAlone = current.length === 1;
  const isOnlyLead = isSelf && isLastLead(member, current.filter(({ role }) => role === 'lead').length);
  const otherRole = member.role === 'lead' ? 'member' : 'lead';

  const confirm = (kind: 'remove' | 'leave' | 'leaveLast' | 'stepDown'): Promise<boolean> =>
    askToConfirm({
      title: t(`team.members.${kind}.title`, { name: member.displayName, team: team.name }),
      message: t(`team.members.${kind}.effect`),
      confirmLabel: t(`team.members.${kind}.confirm`),
      isDestructive: true,
    });

  async function changeRole(): Promise<void> {
    if (isSelf && !(await confirm('stepDown'))) return;
    await saveRole(member, otherRole);
    onClose();
  }

  async function remove(): Promise<void> {
    if (!(await confirm(isSelf ? (isAlone ? 'leaveLast' : 'leave') : 'remove'))) return;
    await (isSelf ? changeMembership('DELETE /members/:userId', { userId: user.id }) : saveRemoval(member));
    onClose();
  }

  return (
    <Sheet title={member.displayName} subtitle={wrappable(member.email)} onClose={onClose}>
      <Text>{t(`team.roleMeans.${member.role}`)}</Text>
      {isOnlyLead && !isAlone && <Notice text={t('team.members.onlyLead')} />}
      {problem && <Notice tone="danger" text={problem} />}
      {isLead && !isOnlyLead && (
        <Button
          look="ghost"
          icon={otherRole === 'lead' ? 'star' : 'person'}
          title={t(`team.members.make.${otherRole}`)}
          disabled={isBusy}
          onPress={() => run(changeRole)}
        />
      )}
      {(!isOnlyLead || isAlone) && (
        <Button
          look="danger"
          icon={isSelf ? 'exit' : 'person-remove'}
          title={t(isSelf ? 'team.members.leave.action' : 'team.members.remove.action')}
          disabled={isBusy}
          onPress={() => run(remove)}
        />
      )}
    </Sheet>
  );
}
