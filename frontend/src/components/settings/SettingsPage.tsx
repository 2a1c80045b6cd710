import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '@/components/account/SignOutButton';
import { NotificationToggles } from '@/components/notifications/NotificationToggles';
import { MembersSection } from '@/components/team/MembersSection';
import { TeamSheet } from '@/components/team/TeamSheet';
import { timeZoneLabel } from '@/components/team/timeZones';
import { weekdayName } from '@/components/team/weekdays';
import { Avatar, Column, ListRow, Screen, SideBySide } from '@/components/ui';
import { useFittedName } from '@/hooks/useFittedName';
import { useMe } from '@/hooks/useMe';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { useWorkspace } from '@/hooks/useWorkspace';
import { links } from '@/lib/links';
import { wrappable } from '@/lib/wrappable';
import { DeleteAccountButton } from './DeleteAccountButton';
import { DemoSection } from './DemoSection';
import { ProfileSheet } from './ProfileSheet';
import { SecuritySection } from './SecuritySection';

export function SettingsPage(): ReactElement {
  const { t } = useTranslation();
  const { user, team, isLead } = useMe();
  const { demo } = useWorkspace();
  const name = useFittedName(user.displayName);
  const [sheet, setSheet] = useState<'profile' | 'team' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <Screen wide title={t('settings.title')} subtitle={team.name} parent={links.today}>
      <SideBySide>
        <Column gap="xxl">
          <Column>
            <ListRow
              leading={<Avatar name={user.displayName} size={40} />}
              title={name}
              subtitle={wrappable(user.email)}
              onPress={() => setSheet('profile')}
            />
            <ListRow
              icon="calendar"
              title={t('team.settings')}
              subtitle={`${timeZoneLabel(team.timeZone)} · ${team.workingDays.map(weekdayName).join(', ')}`}
              isUnsent={useIsUnsent(team.id)}
              onPress={isLead ? () => setSheet('team') : undefined}
            />
          </Column>
          <MembersSection />
        </Column>
        <Column gap="xxl">
          <NotificationToggles />
          {demo ? <DemoSection standIn={demo.standIn} /> : <SecuritySection />}
          <Column>
            <SignOutButton />
            <DeleteAccountButton />
          </Column>
        </Column>
      </SideBySide>
      {sheet === 'profile' && <ProfileSheet user={user} onClose={close} />}
      {sheet === 'team' && <TeamSheet team={team} onClose={close} />}
    </Screen>
  );
}
