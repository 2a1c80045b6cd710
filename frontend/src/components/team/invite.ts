import type { Team } from '@cockpit/core/schemas/teams';
import { Platform } from 'react-native';
import { t } from '@/lib/i18n';
import { links } from '@/lib/links';
import { shareText } from '@/services/sharing';
import { currentWorkspace } from '@/store/account';
import { showSnack } from '@/store/snackbar';

/** The link opens the web build with the code filled in, and is also an address that the phone app accepts. */
export function shareInvite({ name, inviteCode: code }: Team): Promise<void> {
  const origin = Platform.OS === 'web' ? location.origin : currentWorkspace().api.serverUrl;
  return shareText(
    t('team.invite.message', { name, code, link: `${origin}${links.teamSetup}?invite=${code}` }),
  );
}

/** Hands a new team's Lead the code on the way to Today. */
export function offerInvite(team: Team): void {
  if (!team.inviteCode) return;
  showSnack({
    message: t('team.invite.offer', { code: team.inviteCode }),
    action: { label: t('common.share'), onPress: () => void shareInvite(team) },
  });
}
