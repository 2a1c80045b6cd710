import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { verdictOn } from '@/components/burndown/verdict';
import { Column, Icon, Row, Tap, Text } from '@/components/ui';
import { useProject } from '@/hooks/useProjects';
import { formatPercent } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, radius, space } from '@/theme';

interface SummaryProps {
  view: SprintView;
  isChosen: boolean;
  onChoose(sprintId: string): void;
}

const SprintSummaryRow = memo(function SprintSummaryRow({
  view,
  isChosen,
  onChoose,
}: SummaryProps): ReactElement {
  const { sprint, burndown, budget } = view;
  const { headline, icon, tone } = verdictOn(view);
  const project = useProject(sprint.projectId)?.name;
  const spent = budget && t('burndown.verdict.budgetOnly', { budget: budget.pct });
  return (
    <Tap
      role="radio"
      aria-checked={isChosen}
      onPress={() => onChoose(sprint.id)}
      style={[styles.row, isChosen && styles.chosen]}
    >
      <Icon name={icon} color={tone} />
      <Column fill gap="none">
        <Text variant="label" numberOfLines={1}>
          {project ? t('today.sprintOfProject', { project, sprint: sprint.name }) : sprint.name}
        </Text>
        <Text variant="meta" color="body" numberOfLines={2}>
          {[headline, spent].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Text variant="label">{formatPercent(burndown.progressPct)}</Text>
    </Tap>
  );
});

interface SprintSwitcherProps extends Pick<SummaryProps, 'onChoose'> {
  sprints: SprintView[];
  chosenId: string;
}

export function SprintSwitcher({ sprints, chosenId, onChoose }: SprintSwitcherProps): ReactElement {
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label={t('today.activeSprints')} style={styles.track}>
      {sprints.map((view) => (
        <SprintSummaryRow
          key={view.sprint.id}
          view={view}
          isChosen={view.sprint.id === chosenId}
          onChoose={onChoose}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: space.xs, borderRadius: radius.card, backgroundColor: colors.track },
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.selected },
});
