import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';
import { withDependents, type Edit } from '@/lib/edits/edit';
import { ownRefusals } from '@/lib/edits/failures';
import { explainRefusal } from '@/lib/edits/refusals';
import { typedFields, type TypedField } from '@/lib/edits/typedFields';
import { formatDay, formatInstant } from '@/lib/format';
import { explainProblem } from '@/lib/problems';
import { copyText } from '@/services/clipboard';
import { askToConfirm } from '@/services/confirm';
import { showSnack } from '@/store/snackbar';
import { useEditAge } from './useEditAge';

function showProblem(error: unknown): void {
  showSnack({ message: explainProblem(error), isProblem: true });
}

function shownValue({ kind, value }: TypedField): string {
  const text = String(value);
  if (kind === 'day') return formatDay(text, 'withYear');
  return kind === 'instant' ? formatInstant(text) : text;
}

export function RefusedEditCard({ edit, onFix }: { edit: Edit; onFix(): void }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useWorkspace();
  const ageOf = useEditAge();
  const fields = typedFields(edit)
    .filter(({ value }) => value !== '')
    .map((field) => ({ name: field.name, value: shownValue(field) }));
  const isTooOld = edit.refusal?.code === ownRefusals.tooOld;
  const canFix = !isTooOld && typedFields(edit).some(({ kind }) => kind !== 'fixed');

  async function retry(): Promise<void> {
    const { status } = await queue.retry(edit);
    showSnack({ message: t(status === 'saved' ? 'offline.outbox.sent' : 'offline.outbox.queued') });
  }

  async function discard(): Promise<void> {
    const count = withDependents(queue.store.getState().edits, ({ key }) => key === edit.key).length - 1;
    const { label } = edit;
    const isConfirmed = await askToConfirm({
      title: t('offline.outbox.discardTitle'),
      message:
        count > 0
          ? t('offline.outbox.discardWith', { label, count })
          : t('offline.outbox.discardAlone', { label }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await queue.discard(edit);
  }

  return (
    <Card tone="danger" role="group" aria-label={edit.label}>
      <Column gap="xs">
        <Text variant="row" numberOfLines={3}>
          {edit.label}
        </Text>
        <Text variant="meta">{ageOf(edit)}</Text>
      </Column>
      <Text variant="label" color="danger">
        {explainRefusal(edit)}
      </Text>
      {fields.map(({ name, value }) => (
        <Column key={name} gap="none">
          <Text variant="meta">{t(`offline.fields.${name}`)}</Text>
          <Text selectable numberOfLines={8}>
            {value}
          </Text>
        </Column>
      ))}
      <Row wrap>
        {canFix && <Button icon="create" title={t('offline.outbox.fix')} onPress={onFix} />}
        <Button
          look="ghost"
          title={t(isTooOld ? 'offline.outbox.sendAnyway' : 'common.retry')}
          onPress={() => retry().catch(showProblem)}
        />
        <Button look="danger" title={t('common.discard')} onPress={() => discard().catch(showProblem)} />
        {fields.length > 0 && (
          <Button
            look="quiet"
            icon="copy"
            title={t('offline.outbox.copy')}
            onPress={() => copyText(fields.map(({ value }) => value).join('\n\n'))}
          />
        )}
      </Row>
    </Card>
  );
}
