import { workflowSections, type WorkflowSection as SectionName } from '@cockpit/core/rules/projects';
import type { SectionCounts } from '@cockpit/core/schemas/projects';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, ListRow, Section, type IconName } from '@/components/ui';
import { useWorkflow } from '@/hooks/useWorkflow';
import { links, type Room } from '@/lib/links';
import type { Tone } from '@/theme';

const rooms: Record<SectionName, { room: Room; icon: IconName; tone: Tone }> = {
  designs: { room: 'designs', icon: 'color-palette', tone: 'pink' },
  builds: { room: 'builds', icon: 'hammer', tone: 'info' },
  docs: { room: 'docs', icon: 'document-text', tone: 'violet' },
  qa: { room: 'qa', icon: 'bug', tone: 'danger' },
  changeRequests: { room: 'changes', icon: 'git-pull-request', tone: 'warning' },
  releases: { room: 'releases', icon: 'rocket', tone: 'success' },
};

/** The rooms open without their counts too, which a device that is offline may not have. */
export function WorkflowSection({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const { counts: workflow, unsentSections } = useWorkflow(projectId);

  function describe(name: SectionName, counts?: SectionCounts): string {
    if (!counts?.total) return t(`projects.workflow.${name}.purpose`);
    return counts.open > 0
      ? t(`projects.workflow.${name}.open`, { count: counts.open })
      : t(`projects.workflow.${name}.settled`, { count: counts.total });
  }

  return (
    <Section title={t('projects.workflow.title')} icon="git-network">
      <Card>
        {workflowSections.map((name, index) => {
          const { room, ...look } = rooms[name];
          const waiting = workflow?.[name].waiting ?? 0;
          return (
            <Fragment key={name}>
              {index > 0 && <Divider />}
              <ListRow
                bare
                {...look}
                title={t(`projects.workflow.${name}.name`)}
                subtitle={describe(name, workflow?.[name])}
                badges={[
                  waiting > 0 && { text: t('projects.workflow.waiting', { count: waiting }), tone: 'pink' },
                ]}
                isUnsent={unsentSections.includes(name)}
                onPress={() => router.push(links.room(projectId, room))}
              />
            </Fragment>
          );
        })}
      </Card>
    </Section>
  );
}
