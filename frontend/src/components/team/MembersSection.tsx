import type { Member } from '@cockpit/core/schemas/teams';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, ListRow, Section, Text } from '@/components/ui';
import { useFittedName } from '@/hooks/useFittedName';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { wrappable } from '@/lib/wrappable';
import { InviteCard } from './InviteCard';
import { MemberSheet } from './MemberSheet';

function MemberRow({ member, onOpen }: { member: Member; onOpen(): void }): ReactElement {
  const { t } = useTranslation();
  const { user, isLead } = useMe();
  const name = useFittedName(member.displayName);
  const isSelf = member.userId === user.id;
  return (
    <ListRow
      bare
      leading={<Avatar name={member.displayName} size={40} />}
      title={isSelf ? t('team.members.you', { name }) : name}
      subtitle={wrappable(member.email)}
      badges={[member.role === 'lead' && { text: t('team.roles.lead'), tone: 'pink', icon: 'star' }]}
      isUnsent={useIsUnsent(member.id)}
      onPress={isLead || isSelf ? onOpen : undefined}
    />
  );
}

export function MembersSection(): ReactElement {
  const { t } = useTranslation();
  const { team } = useMe();
  const { current } = useMembers();
  const [opened, setOpened] = useState<Member | null>(null);
  return (
    <Section icon="people" title={t('team.members.title')}>
      {team.inviteCode ? (
        <InviteCard team={team} code={team.inviteCode} />
      ) : (
        <Text color="muted">{t('team.invite.askLead')}</Text>
      )}
      {current.length > 0 && (
        <Card>
          <Column gap="lg">
            {current.map((member) => (
              <MemberRow key={member.id} member={member} onOpen={() => setOpened(member)} />
            ))}
          </Column>
        </Card>
      )}
      {opened && <MemberSheet member={opened} onClose={() => setOpened(null)} />}
    </Section>
  );
}
