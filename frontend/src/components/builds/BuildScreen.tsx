import { awaitsReviewBy, buildLabel, hasResult } from '@cockpit/core/rules/builds';
import type { Build } from '@cockpit/core/schemas/builds';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { OptionSheet, useMemberOptions } from '@/components/form';
import { UnsentBadge } from '@/components/offline/UnsentBadge';
import { Badge, Button, Card, Column, Loaded, Row, Screen, Section, SideBySide, Text } from '@/components/ui';
import { deleteBuild, handBuildTo, useBuild } from '@/hooks/useBuilds';
import { useMe } from '@/hooks/useMe';
import { useMembers } from '@/hooks/useMembers';
import { useProject } from '@/hooks/useProjects';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { confirmDelete } from '@/lib/confirmations';
import { formatAgo, formatInstant } from '@/lib/format';
import { goBack, links, openItem } from '@/lib/links';
import { useClock } from '@/store/clock';
import { showSnack } from '@/store/snackbar';
import { AddBuildSheet } from './AddBuildSheet';
import { buildBadges, statusTones } from './badges';
import { BuildResultSheet, type Settling } from './BuildResultSheet';
import { ResultButtons } from './ResultButtons';

// Web addresses alone, without the punctuation that ends their sentence.
const WEB_LINK = /\bhttps?:\/\/\S*[^\s.,;:!?)]/i;

function Artifact({ build }: { build: Build }): ReactElement {
  const { t } = useTranslation();
  const { nameOf } = useMembers();
  const isUnsent = useIsUnsent(build.id);
  const link = WEB_LINK.exec(build.artifactNote)?.[0];
  const explainFailure = (): void => showSnack({ message: t('builds.linkFailed'), isProblem: true });
  return (
    <Card>
      <Row wrap>
        {buildBadges(build).map((badge) => (
          <Badge key={badge.text} {...badge} />
        ))}
        {isUnsent && <UnsentBadge />}
      </Row>
      <Text variant="large" color={build.artifactNote ? 'white' : 'muted'} selectable>
        {build.artifactNote || t('builds.noArtifact')}
      </Text>
      {link && (
        <Button
          look="ghost"
          icon="open"
          title={t('builds.openLink')}
          onPress={() => Linking.openURL(link).catch(explainFailure)}
        />
      )}
      <Text variant="meta">
        {t('builds.addedBy', { name: nameOf(build.createdBy), time: formatInstant(build.createdAt) })}
      </Text>
    </Card>
  );
}

function Review({ build }: { build: Build }): ReactElement {
  const { t } = useTranslation();
  const { user } = useMe();
  const { nameOf } = useMembers();
  const reviewers = useMemberOptions();
  const now = useClock((clock) => clock.now);
  const [sheet, setSheet] = useState<'hand' | 'supersede' | null>(null);
  const [settling, setSettling] = useState<Settling | null>(null);
  const { status, reviewerId, supersededById } = build;
  const isMine = awaitsReviewBy(build, user.id);
  const standing = status === 'in_review' ? (isMine ? 'waitsForYou' : 'waits') : status;
  const ago = formatAgo(build.reviewedAt ?? build.handedAt ?? build.createdAt, now);

  return (
    <Section title={t('builds.review.title')} icon="checkmark-done">
      <Card tone={statusTones[status]}>
        <Text variant="row">{t(`builds.review.${standing}`, { name: nameOf(reviewerId), ago })}</Text>
        {build.reviewNote ? (
          <Text variant="large" selectable>
            {build.reviewNote}
          </Text>
        ) : null}
      </Card>
      {isMine && <ResultButtons build={build} onSettle={setSettling} />}
      {!hasResult(build) && (
        <Button
          look={reviewerId ? 'quiet' : 'emphasis'}
          icon="person-add"
          title={t(reviewerId ? 'builds.review.handOn' : 'builds.review.hand')}
          onPress={() => setSheet('hand')}
        />
      )}
      {supersededById ? (
        <Button
          look="ghost"
          title={t('builds.review.openSuccessor')}
          onPress={() => openItem('build', supersededById)}
        />
      ) : (
        status === 'failed' && (
          <Button
            look="emphasis"
            icon="add"
            title={t('builds.review.supersede')}
            onPress={() => setSheet('supersede')}
          />
        )
      )}
      {sheet === 'hand' && (
        <OptionSheet
          title={t('builds.review.hand')}
          options={reviewers}
          value={reviewerId}
          onChange={(userId) => userId && handBuildTo(build, userId)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'supersede' && (
        <AddBuildSheet projectId={build.projectId} like={build} onClose={() => setSheet(null)} />
      )}
      {settling && <BuildResultSheet {...settling} onClose={() => setSettling(null)} />}
    </Section>
  );
}

export function BuildScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isLead } = useMe();
  const read = useBuild(id);
  const project = useProject(read.data?.projectId);
  const parent = read.data ? links.room(read.data.projectId, 'builds') : links.projects;

  async function askToDelete(build: Build): Promise<void> {
    if (
      !(await confirmDelete(
        t('builds.delete.title', { build: buildLabel(build) }),
        t('builds.delete.effect'),
      ))
    )
      return;
    deleteBuild(build);
    goBack(parent);
  }

  return (
    <Screen
      wide
      title={read.data ? buildLabel(read.data) : t('builds.one')}
      subtitle={project?.name}
      parent={parent}
      onRefresh={read.refetch}
    >
      <Loaded read={read}>
        {(build) => (
          <SideBySide>
            <Artifact build={build} />
            <Column gap="xl">
              <Review build={build} />
              {isLead && (
                <Button
                  look="danger"
                  icon="trash"
                  title={t('builds.delete.action')}
                  onPress={() => askToDelete(build)}
                />
              )}
            </Column>
          </SideBySide>
        )}
      </Loaded>
    </Screen>
  );
}
