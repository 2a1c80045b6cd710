import type { Team } from '@cockpit/core/schemas/teams';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnsentBadge } from '@/components/offline/UnsentBadge';
import { Button, Card, Column, Notice, Row, Text } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { saveNewInviteCode } from '@/hooks/useTeamEdits';
import { useUnsent } from '@/hooks/useUnsentEdits';
import { copyText } from '@/services/clipboard';
import { askToConfirm } from '@/services/confirm';
import { space } from '@/theme';
import { shareInvite } from './invite';

export function InviteCard({ team, code }: { team: Team; code: string }): ReactElement {
  const { t } = useTranslation();
  const { run, problem } = useAction();
  const isPending = useUnsent((edits) => edits.some(({ route }) => route === 'POST /team/invite-code'));

  async function replace(): Promise<void> {
    const isSure = await askToConfirm({
      title: t('team.invite.replaceTitle'),
      message: t('team.invite.replaceEffect', { code }),
      confirmLabel: t('team.invite.replaceConfirm'),
    });
    if (isSure) await saveNewInviteCode();
  }

  return (
    <Card tone="warm">
      <Column>
        <Row spread wrap>
          <Column gap="none">
            <Text variant="meta">{t('team.invite.code')}</Text>
            <Text variant="display" selectable style={styles.code}>
              {code}
            </Text>
          </Column>
          <Button
            look="quiet"
            title={t('team.invite.replace')}
            disabled={isPending}
            onPress={() => run(replace)}
          />
        </Row>
        {isPending && (
          <Row>
            <UnsentBadge />
          </Row>
        )}
        {problem && <Notice tone="danger" text={problem} />}
        <Row wrap>
          <Button
            look="ghost"
            icon="copy"
            title={t('common.copy')}
            onPress={() => copyText(code)}
            style={styles.half}
          />
          <Button
            icon="share-social"
            title={t('common.share')}
            onPress={() => shareInvite(team)}
            style={styles.half}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: space.xs / 2 }, half: { flexGrow: 1 } });
