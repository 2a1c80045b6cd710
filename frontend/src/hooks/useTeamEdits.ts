import type { InputOf } from '@cockpit/core/api/routes';
import { updated } from '@cockpit/core/offline/rowChanges';
import type { User } from '@cockpit/core/schemas/accounts';
import type { Member, Role, Team } from '@cockpit/core/schemas/teams';
import { saveEdit } from '@/lib/edits';
import { t } from '@/lib/i18n';
import { currentWorkspace } from '@/store/account';
import { currentInstant } from '@/store/clock';

export function saveProfile({ id }: User, profile: InputOf<'PATCH /me'>): Promise<unknown> {
  return saveEdit('PATCH /me', profile, {
    label: t('team.edits.profile', { name: profile.displayName }),
    changes: [updated('users', { id }, profile), updated('members', { id }, profile)],
  });
}

export function saveTeam({ id }: Team, changed: InputOf<'PATCH /team'>): Promise<unknown> {
  return saveEdit('PATCH /team', changed, {
    label: t('team.edits.team'),
    changes: [updated('teams', { id }, changed)],
  });
}

export function saveRole(member: Member, role: Role): Promise<unknown> {
  return saveEdit(
    'PATCH /members/:userId',
    { userId: member.userId, role },
    {
      label: t('team.edits.role', { name: member.displayName, role: t(`team.roles.${role}`) }),
      changes: [updated('members', member, { role })],
    },
  );
}

export function saveRemoval(member: Member): Promise<unknown> {
  return saveEdit(
    'DELETE /members/:userId',
    { userId: member.userId },
    {
      label: t('team.edits.remove', { name: member.displayName }),
      changes: [updated('members', member, { leftAt: currentInstant() })],
    },
  );
}

export function saveNewInviteCode(): Promise<unknown> {
  return saveEdit('POST /team/invite-code', {}, { label: t('team.edits.inviteCode') });
}

/** Creating, joining and leaving decide which team the queue writes to, so they never wait in it. */
export async function changeMembership<
  Key extends 'POST /teams' | 'POST /teams/join' | 'DELETE /members/:userId',
>(route: Key, input: InputOf<Key>): Promise<void> {
  const { api, queryClient } = currentWorkspace();
  try {
    await api.request(route, input);
  } finally {
    // Also after a time-out, since the change may have been made.
    void queryClient.invalidateQueries({ queryKey: ['GET /me'] });
  }
}
