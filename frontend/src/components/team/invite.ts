import type { Team } from '@cockpit/core/schemas/teams';
import { Platform } from 'react-native';
import { t } from '@/lib/i18n';
import { links } from '@/lib/links';
import { shareText } from '@/services/sharing';
import { currentWorkspace } from '@/store/account';

/** The link opens the web build with the code filled in, and is also an address that the phone app accepts. */
export function shareInvite({ name, inviteCode: code }: Team): Promise<void> {
  const origin = Platform.OS === 'web' ? location.origin : currentWorkspace().api.serverUrl;
  return shareText(
    t('team.invite.message', { name, code, link: `${origin}${links.teamSetup}?invite=${code}` }),
  );
}
