import { decisionStatuses, docKinds } from '@cockpit/core/rules/docs';
import { docFieldsSchema, type DocFields } from '@cockpit/core/schemas/docs';
import type { Href } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { ChipsField, DateField, FooterActions, SubmitButton, TextField } from '@/components/form';
import { ReleaseField } from '@/components/releases/ReleaseField';
import { Button, Column, Notice, Screen, SideBySide } from '@/components/ui';
import { keepDraft, type DocDraft } from '@/hooks/useDocDraft';
import { useEditForm } from '@/hooks/useEditForm';
import { useIsWide } from '@/hooks/useIsWide';
import { confirmDiscard } from '@/lib/confirmations';
import { goBack } from '@/lib/links';
import { DocPreview } from './DocPreview';

const formSchema = docFieldsSchema.extend({
  decidedAt: z
    .string()
    .nullable()
    .transform((day) => day || null)
    .pipe(docFieldsSchema.shape.decidedAt),
});

function changesSince(start: DocFields, values: DocFields): Partial<DocFields> {
  const changed = docFieldsSchema.keyof().options.filter((field) => values[field] !== start[field]);
  return Object.fromEntries(changed.map((field) => [field, values[field]]));
}

interface DocEditorProps {
  title: string;
  parent: Href;
  /** The doc as the editor found it. Later changes by others are left to the server to settle. */
  doc: DocFields & { projectId: string; revision: number };
  draftKey: string;
  draft: DocDraft | null;
  /** Answers how to leave the editor. */
  save(values: DocFields, edit: DocDraft): Promise<() => void>;
}

/** Every change is kept on the device as a draft, so that leaving, a crash or a restart loses nothing. */
export function DocEditor({ doc, draftKey, draft, save, ...screen }: DocEditorProps): ReactElement {
  const { t } = useTranslation();
  const [start] = useState({ ...doc, decisionStatus: doc.decisionStatus ?? 'proposed' });
  const [baseRevision] = useState(draft?.changes.body === undefined ? doc.revision : draft.baseRevision);
  const form = useEditForm({
    schema: formSchema,
    defaults: { ...start, ...draft?.changes },
    async save(values) {
      const leave = await save(values, { changes: changesSince(start, values), baseRevision });
      keepDraft(draftKey, null);
      leave();
    },
  });

  const { watch, getValues, control } = form;
  useEffect(() => {
    const watching = watch(() => {
      const changes = changesSince(start, getValues());
      keepDraft(draftKey, Object.keys(changes).length > 0 ? { changes, baseRevision } : null);
    });
    return watching.unsubscribe;
  }, [watch, getValues, start, baseRevision, draftKey]);

  async function discard(): Promise<void> {
    if (!(await confirmDiscard())) return;
    keepDraft(draftKey, null);
    goBack(screen.parent);
  }

  const isWide = useIsWide();
  const [kind, body] = useWatch({ control, name: ['kind', 'body'] });
  const isDecision = kind === 'decision';
  const kinds = docKinds.map((value) => ({ value, label: t(`docs.kinds.${value}`) }));
  const statuses = decisionStatuses.map((value) => ({ value, label: t(`docs.statuses.${value}`) }));
  return (
    <Screen
      {...screen}
      wide
      footer={
        <FooterActions>
          <SubmitButton form={form} submitLabel={t('common.save')} />
        </FooterActions>
      }
    >
      <SideBySide>
        <Column gap="xl">
          {draft && <Notice icon="create" text={t('docs.draftRestored')} />}
          <TextField
            form={form}
            name="title"
            label={t('docs.titleField')}
            onSubmitEditing={() => form.setFocus('body')}
            blurOnSubmit={false}
          />
          <ChipsField form={form} name="kind" label={t('docs.kind')} options={kinds} />
          {isDecision && (
            <>
              <ChipsField form={form} name="decisionStatus" label={t('docs.status')} options={statuses} />
              <DateField form={form} name="decidedAt" label={t('docs.decidedAt')} />
            </>
          )}
          <TextField
            form={form}
            name="body"
            label={t('docs.text')}
            hint={t('docs.textHint')}
            multiline
            style={styles.body}
          />
          <ReleaseField form={form} name="releaseId" projectId={doc.projectId} />
          {(draft || form.isDirty) && (
            <Button look="danger" title={t('docs.discardDraft')} onPress={discard} />
          )}
        </Column>
        {isWide && <DocPreview body={body} />}
      </SideBySide>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { height: 320 } });
