import type { SpendEntry } from '@cockpit/core/schemas/spend';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { useState, type ReactElement } from 'react';
import { Section } from '@/components/ui';
import { t } from '@/lib/i18n';
import { BudgetCard } from './BudgetCard';
import { latestFirst, SpendRow } from './SpendRow';
import { SpendSheet } from './SpendSheet';

const LATEST_SHOWN = 3;

export function SprintSpendSection({ view }: { view: SprintView }): ReactElement {
  const [edited, setEdited] = useState<SpendEntry | null>(null);
  return (
    <Section title={t('spend.title')} icon="wallet">
      <BudgetCard view={view} />
      {latestFirst(view.spend)
        .slice(0, LATEST_SHOWN)
        .map((entry) => (
          <SpendRow key={entry.id} entry={entry} currency={view.sprint.currency} onEdit={setEdited} />
        ))}
      {edited && <SpendSheet view={view} entry={edited} onClose={() => setEdited(null)} />}
    </Section>
  );
}
