import { budgetOutlook, sumSpend } from '@cockpit/core/rules/budget';
import { fromMinorUnits } from '@cockpit/core/rules/money';
import type { Budget, SprintView } from '@cockpit/core/schemas/sprintView';
import { memo, type ReactElement } from 'react';
import { Ring } from '@/components/charts/Ring';
import { Badge, Card, Column, Meter, Row, Text, type IconName } from '@/components/ui';
import { formatMoney, formatPercent } from '@/lib/format';
import { t } from '@/lib/i18n';
import type { Tone } from '@/theme';
import { SpendActions } from './SpendActions';

export const levelLooks: Record<Budget['level'], { tone: Tone; icon: IconName }> = {
  normal: { tone: 'success', icon: 'checkmark-circle' },
  warning: { tone: 'warning', icon: 'warning' },
  alert: { tone: 'danger', icon: 'alert-circle' },
};

function Share({ label, percent, tone }: { label: string; percent: number; tone: Tone }): ReactElement {
  return (
    <Column gap="xs" fill>
      <Row spread aria-hidden>
        <Text variant="meta">{label}</Text>
        <Text variant="tag">{formatPercent(percent)}</Text>
      </Row>
      <Meter label={label} percent={percent} tone={tone} />
    </Column>
  );
}

function BudgetFigures({
  view: { sprint, burndown },
  budget,
}: {
  view: SprintView;
  budget: Budget;
}): ReactElement {
  const look = levelLooks[budget.level];
  const money = (amount: string): string => formatMoney(amount, sprint.currency, { whole: true });
  const { left, over, projected, projectedOver } = budgetOutlook(budget, burndown, sprint.currency);
  const balance = over
    ? t('spend.over', { amount: money(over) })
    : Number(left) > 0
      ? t('spend.left', { amount: money(left) })
      : t('spend.nothingLeft');
  return (
    <>
      <Row gap="md">
        <Ring percent={budget.pct} label={t('spend.budget')} tone={look.tone} />
        <Column fill gap="none">
          <Row spread wrap gap="xs">
            <Text variant="title" level={2}>
              {t('spend.budget')}
            </Text>
            <Badge {...look} text={t(`spend.levels.${budget.level}`)} />
          </Row>
          <Text>
            <Text variant="row">{money(budget.spent)}</Text>{' '}
            {t('spend.ofTotal', { total: money(budget.total) })}
          </Text>
          <Text variant="meta" color={over ? 'danger' : 'body'}>
            {balance}
          </Text>
        </Column>
      </Row>
      {burndown.progressPct !== null && (
        <Row gap="lg">
          <Share label={t('spend.budgetUsed')} percent={budget.pct} tone={look.tone} />
          <Share label={t('spend.workDone')} percent={burndown.progressPct} tone="violet" />
        </Row>
      )}
      {projected && Number(projected) > 0 && sprint.state !== 'closed' && (
        <Text color={projectedOver ? 'warning' : 'body'}>
          {projectedOver
            ? t('spend.projectedOver', { amount: money(projected), over: money(projectedOver) })
            : t('spend.projected', { amount: money(projected) })}
        </Text>
      )}
    </>
  );
}

export const BudgetCard = memo(function BudgetCard({
  view,
  inLedger,
}: {
  view: SprintView;
  inLedger?: boolean;
}): ReactElement {
  const { budget, spend } = view;
  const { currency } = view.sprint;
  return (
    <Card tone={budget && budget.level !== 'normal' ? levelLooks[budget.level].tone : 'warm'}>
      {budget ? (
        <BudgetFigures view={view} budget={budget} />
      ) : (
        <Text>
          {t('spend.noBudget', {
            amount: formatMoney(fromMinorUnits(sumSpend(spend, currency), currency), currency),
          })}
        </Text>
      )}
      <SpendActions view={view} inLedger={inLedger} />
    </Card>
  );
});
