import { projectSchema, type Project } from '@cockpit/core/schemas/projects';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/form';
import { Button } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { useMe } from '@/hooks/useMe';
import { changeProject, createProject, deleteProject } from '@/hooks/useProjectEdits';
import { links, openItem } from '@/lib/links';
import { ProjectFields } from './ProjectFields';

const schema = projectSchema.pick({ name: true, key: true });

/** Without a project, it creates one. */
export function ProjectFormSheet({ project, onClose }: { project?: Project; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { team } = useMe();
  const form = useEditForm({
    schema,
    defaults: { name: project?.name ?? '', key: project?.key ?? '' },
    async save(values, changed) {
      if (project) await changeProject(project, changed);
      else openItem('project', await createProject(team.id, values));
      onClose();
    },
  });

  async function remove(doomed: Project): Promise<void> {
    if (await deleteProject(doomed)) router.dismissTo(links.projects);
  }

  return (
    <FormSheet
      form={form}
      title={t(project ? 'projects.edit' : 'projects.new')}
      submitLabel={t(project ? 'common.save' : 'projects.create')}
      onClose={onClose}
      otherActions={
        project && (
          <Button
            look="danger"
            icon="trash"
            title={t('projects.delete.action')}
            onPress={() => remove(project)}
          />
        )
      }
    >
      <FormProvider {...form}>
        <ProjectFields nameField="name" isNew={!project} onSubmit={form.submit} />
      </FormProvider>
    </FormSheet>
  );
}
