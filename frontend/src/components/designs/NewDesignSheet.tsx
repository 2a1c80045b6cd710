import { imageTooLarge } from '@cockpit/core/rules/designs';
import { limits } from '@cockpit/core/rules/limits';
import { designFieldsSchema } from '@cockpit/core/schemas/designs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, FormSheet } from '@/components/form';
import { Button, ListRow, Row } from '@/components/ui';
import { useEditForm } from '@/hooks/useEditForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { queueUpload } from '@/lib/uploads';
import { imagePickers, type PickedImage } from '@/services/imagePickers';
import { DesignFieldset } from './DesignFieldset';

export function NewDesignSheet({ projectId, onClose }: { projectId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const [{ image, error }, setChoice] = useState<{ image?: PickedImage; error?: string }>({});
  const form = useEditForm({
    schema: designFieldsSchema,
    defaults: { title: '', specDocId: null, releaseId: null },
    async save(fields) {
      if (!image) return setChoice({ error: error ?? t('designs.chooseImage') });
      await queueUpload(workspace, image.uri, { ...fields, projectId });
      onClose();
    },
  });

  async function choose(source: keyof typeof imagePickers): Promise<void> {
    const picked = await imagePickers[source]().catch(() => setChoice({ error: t('designs.pickFailed') }));
    if (!picked) return;
    if ((picked.size ?? 0) > limits.imageBytes) return setChoice({ error: imageTooLarge().message });
    setChoice({ image: picked });
    if (form.getValues('title') || !picked.name) return;
    form.setValue('title', picked.name.replace(/\.\w+$/, ''), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      title={t('designs.newDesign')}
      form={form}
      submitLabel={t('designs.upload.start')}
      onClose={onClose}
    >
      <Field label={t('designs.mockup')} hint={t('designs.formats')} error={error}>
        {image && (
          <ListRow bare icon="checkmark" tone="success" title={image.name ?? t('designs.chosenPhoto')} />
        )}
        <Row wrap>
          <Button
            look="ghost"
            icon="images"
            title={t('designs.fromLibrary')}
            onPress={() => choose('library')}
          />
          <Button
            look="ghost"
            icon="folder-open"
            title={t('designs.fromFiles')}
            onPress={() => choose('files')}
          />
        </Row>
      </Field>
      <DesignFieldset form={form} projectId={projectId} />
    </FormSheet>
  );
}
