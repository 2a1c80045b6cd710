import { openGates, releaseGates } from '@cockpit/core/rules/releaseReadiness';
import type { ReleaseView } from '@cockpit/core/schemas/releases';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AddBuildSheet } from '@/components/builds/AddBuildSheet';
import { Button, Card, Column, Icon, ListRow, Section, Text, type IconName } from '@/components/ui';
import { useProject } from '@/hooks/useProjects';
import { useOpenSprints } from '@/hooks/useSprints';
import { t } from '@/lib/i18n';
import { openItem } from '@/lib/links';
import { space, type Tone } from '@/theme';
import { pathItems, type PathItem, type PathStep } from './pathItems';
import { RailRow } from './Rail';
import { ReleaseTasksSheet } from './ReleaseTasksSheet';
import { holdUpText, progressText } from './releaseText';

const SHOWN_AT_FIRST = 4;
const steps: PathStep[] = ['idea', ...releaseGates];

const standingLooks: Record<PathItem['standing'], { name: IconName; color: Tone }> = {
  holding: { name: 'time', color: 'warning' },
  done: { name: 'checkmark-circle', color: 'success' },
  aside: { name: 'remove-circle-outline', color: 'muted' },
};

function verdictOf(
  step: PathStep,
  { tally }: ReleaseView,
  count: number,
): { tone: Tone; node: IconName; text: string } {
  if (step === 'idea') return { tone: 'violet', node: 'bulb', text: t('releases.path.ideas', { count }) };
  if (step === 'work' && tally.tasks === 0)
    return { tone: 'muted', node: 'remove', text: progressText(tally) };
  const progress = step === 'work' ? [progressText(tally)] : [];
  if (openGates(tally).includes(step)) {
    return { tone: 'warning', node: 'hourglass', text: [...progress, holdUpText(step, tally)].join(' · ') };
  }
  return {
    tone: 'success',
    node: 'checkmark',
    text: step === 'work' ? progressText(tally) : t(`releases.path.clear.${step}`),
  };
}

function Step({
  step,
  release,
  action,
}: {
  step: PathStep;
  release: ReleaseView;
  action?: ReactNode;
}): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const items = pathItems(step, release.path);
  const { tone, node, text } = verdictOf(step, release, items.length);
  const shown = showsAll ? items : items.slice(0, SHOWN_AT_FIRST);
  return (
    <RailRow tone={tone} node={node} isFirst={step === steps[0]} isLast={step === steps.at(-1)}>
      <Column gap="sm">
        <Column gap="none">
          <Text variant="title" level={3}>
            {t(`releases.path.step.${step}`)}
          </Text>
          <Text color={tone === 'warning' ? 'warning' : 'muted'}>{text}</Text>
        </Column>
        {items.length > 0 && (
          <Card style={styles.items}>
            {shown.map(({ type, id, title, detail, standing, icon }) => (
              <ListRow
                key={id}
                bare
                title={title}
                subtitle={detail}
                leading={icon ? <Icon name={icon} /> : <Icon {...standingLooks[standing]} />}
                onPress={() => openItem(type, id)}
              />
            ))}
            {shown.length < items.length && (
              <Button
                look="quiet"
                title={t('releases.showAll', { count: items.length })}
                onPress={() => setShowsAll(true)}
              />
            )}
          </Card>
        )}
        {action}
      </Column>
    </RailRow>
  );
}

/** The way from idea to release, step by step, with what holds each step up. */
export function PathSection({ release }: { release: ReleaseView }): ReactElement {
  const active = useProject(release.projectId)?.activeSprint;
  const planned = useOpenSprints(release.projectId).filter(({ state }) => state === 'planned');
  const sprints = active ? [active, ...planned] : planned;
  const [sheet, setSheet] = useState<'tasks' | 'build' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const actions: Partial<Record<PathStep, ReactNode>> = {
    work: sprints.length > 0 && (
      <Button
        look="ghost"
        icon="checkbox"
        title={t('releases.tie.action')}
        onPress={() => setSheet('tasks')}
      />
    ),
    builds: release.tally.platforms === 0 && (
      <Button look="ghost" icon="hammer" title={t('builds.add')} onPress={() => setSheet('build')} />
    ),
  };
  return (
    <Section title={t('releases.path.title')} icon="git-commit">
      {steps.map((step) => (
        <Step
          key={step}
          step={step}
          release={release}
          action={release.state !== 'shipped' && actions[step]}
        />
      ))}
      {sheet === 'tasks' && <ReleaseTasksSheet release={release} sprints={sprints} onClose={closeSheet} />}
      {sheet === 'build' && (
        <AddBuildSheet
          projectId={release.projectId}
          like={{ version: release.version }}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  items: { padding: space.md },
});
