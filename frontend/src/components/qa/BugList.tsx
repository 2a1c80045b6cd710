import type { Bug } from '@cockpit/core/schemas/qa';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, EmptyState, ListRow, PagedList } from '@/components/ui';
import { useMembers } from '@/hooks/useMembers';
import { usePagedRead } from '@/hooks/usePagedRead';
import { useIsUnsent } from '@/hooks/useUnsentEdits';
import { openItem } from '@/lib/links';
import { bugBadges, severityTones } from './qaBadges';

function BugRow({ bug }: { bug: Bug }): ReactElement {
  return (
    <ListRow
      icon="bug"
      tone={severityTones[bug.severity]}
      title={bug.title}
      subtitle={useMembers().shortNameOf(bug.assigneeId)}
      badges={bugBadges(bug)}
      isUnsent={useIsUnsent(bug.id)}
      onPress={() => openItem('bug', bug.id)}
    />
  );
}

export function BugList({ projectId, onAdd }: { projectId: string; onAdd(): void }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(true);
  const filters = [
    { value: true, label: t('qa.openBugs') },
    { value: false, label: t('qa.doneBugs') },
  ];
  return (
    <PagedList
      read={usePagedRead('GET /bugs', { projectId, open })}
      header={<Chips label={t('qa.status')} options={filters} value={open} onChange={setOpen} />}
      perRow={1}
      renderRow={(bug) => <BugRow bug={bug} />}
      empty={
        <EmptyState
          icon="bug"
          title={t(open ? 'qa.noOpenBugs' : 'qa.noDoneBugs')}
          text={t(open ? 'qa.noOpenBugsHint' : 'qa.noDoneBugsHint')}
          action={open && { title: t('qa.logABug'), onPress: onAdd }}
        />
      }
    />
  );
}
