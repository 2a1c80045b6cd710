import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { verdictOn } from '@/components/burndown/verdict';
import { levelLooks } from '@/components/spend/BudgetCard';
import { Column, Icon, Row, Text, type IconName } from '@/components/ui';
import { formatNumber, formatPercent } from '@/lib/format';
import { t } from '@/lib/i18n';
import { colors, radius, space } from '@/theme';

const Tile = memo(function Tile({
  value,
  label,
  icon,
}: {
  value: string;
  label: string;
  icon?: IconName;
}): ReactElement {
  return (
    <Column
      fill
      gap="none"
      accessible
      role="group"
      aria-label={t('today.figures.spoken', { value, label })}
      style={styles.tile}
    >
      <Row gap="xs">
        {icon && <Icon name={icon} size={14} color="white" />}
        <Text variant={value.length > 4 ? 'row' : 'figure'} numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </Row>
      <Text variant="meta" color="white" centered>
        {label}
      </Text>
    </Column>
  );
});

/** The three numbers and the one sentence that say how a sprint stands. */
export const HeadlineFigures = memo(function HeadlineFigures({ view }: { view: SprintView }): ReactElement {
  const { budget, burndown } = view;
  const { remaining } = burndown;
  const { sentence, icon, pace } = verdictOn(view);
  return (
    <>
      <Row style={styles.tiles}>
        <Tile
          value={formatNumber(Math.abs(remaining))}
          label={remaining < 0 ? t('today.figures.beyond') : t('today.figures.left', { count: remaining })}
        />
        <Tile value={formatPercent(burndown.progressPct)} label={t('today.figures.done')} />
        {budget ? (
          <Tile
            value={formatPercent(budget.pct)}
            label={t('today.figures.budget')}
            icon={budget.level === 'normal' ? undefined : levelLooks[budget.level].icon}
          />
        ) : (
          <Tile
            value={String(pace.workingDaysLeft)}
            label={t('today.figures.daysLeft', { count: pace.workingDaysLeft })}
          />
        )}
      </Row>
      <Row top>
        <Icon name={icon} color="white" />
        <Text variant="label">{sentence}</Text>
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: radius.control,
    backgroundColor: colors.onHeader,
  },
});
