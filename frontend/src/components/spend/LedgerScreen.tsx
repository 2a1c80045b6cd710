import type { SpendEntry } from '@cockpit/core/schemas/spend';
import type { SprintView } from '@cockpit/core/schemas/sprintView';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, Loaded, Screen, SideBySide } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useSprintView } from '@/hooks/useSprints';
import { links } from '@/lib/links';
import { BudgetCard } from './BudgetCard';
import { SpendPlot } from './SpendPlot';
import { latestFirst, SpendRow } from './SpendRow';
import { SpendSheet } from './SpendSheet';

function Ledger({ view }: { view: SprintView }): ReactElement {
  const { t } = useTranslation();
  const { isLead } = useMe();
  const [edited, setEdited] = useState<SpendEntry | null>(null);
  return (
    <>
      <List
        items={latestFirst(view.spend)}
        perRow={1}
        header={
          <SideBySide gap="md">
            <BudgetCard view={view} inLedger />
            {view.spend.length > 0 && <SpendPlot view={view} />}
          </SideBySide>
        }
        empty={
          <EmptyState
            icon="wallet"
            title={t('spend.empty')}
            text={t(isLead ? 'spend.emptyLead' : 'spend.emptyMember')}
          />
        }
        renderRow={(entry) => <SpendRow entry={entry} currency={view.sprint.currency} onEdit={setEdited} />}
      />
      {edited && <SpendSheet view={view} entry={edited} onClose={() => setEdited(null)} />}
    </>
  );
}

export function LedgerScreen(): ReactElement {
  const { t } = useTranslation();
  const read = useSprintView(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen fixed wide title={t('spend.ledger')} subtitle={read.data?.sprint.name} parent={links.today}>
      <Loaded read={read}>{(view) => <Ledger view={view} />}</Loaded>
    </Screen>
  );
}
