import type {
  ImportField,
  ImportLayout,
  ImportPreview,
  ImportPreviewRequest,
} from '@cockpit/core/schemas/imports';
import type { ReactElement } from 'react';
import { Select } from '@/components/form';
import { Button, Notice, Sheet } from '@/components/ui';
import { t } from '@/lib/i18n';

const layouts: ImportLayout[] = ['lines', 'table', 'headless'];
const fields: ImportField[] = ['title', 'points', 'status', 'assignee', 'key'];

export type ReadingChoices = Pick<ImportPreviewRequest, 'layout' | 'mapping'>;

function columnNames({ columns }: ImportPreview, numbers: number[]): string {
  return numbers
    .map((column) => columns[column]?.name || t('imports.column', { number: column + 1 }))
    .join(t('imports.fallback'));
}

/** A line for each field that a column feeds, such as `Title: Summary`. */
export function describeMapping(preview: ImportPreview): string {
  if (preview.layout === 'lines') return t('imports.layouts.lines');
  return fields
    .filter((field) => preview.mapping[field].length > 0)
    .map((field) =>
      t('common.labelWithValue', {
        label: t(`imports.fields.${field}`),
        value: columnNames(preview, preview.mapping[field]),
      }),
    )
    .join('\n');
}

interface ColumnsSheetProps {
  preview: ImportPreview;
  isBusy: boolean;
  problem: string | null;
  onChange(choices: ReadingChoices): void;
  onClose(): void;
}

export function ColumnsSheet({
  preview,
  isBusy,
  problem,
  onChange,
  onClose,
}: ColumnsSheetProps): ReactElement {
  const { layout, columns, mapping } = preview;

  function fieldSelect(field: ImportField): ReactElement {
    const chosen = mapping[field];
    const others = columns.map((_, column) => [column]).filter((single) => String(single) !== String(chosen));
    const choices = [chosen, ...(chosen.length > 0 && field !== 'title' ? [[]] : []), ...others];
    const example = chosen.map((column) => columns[column]?.example).find(Boolean);
    return (
      <Select
        key={field}
        label={t(`imports.fields.${field}`)}
        hint={example && t('imports.sample', { example })}
        error={field === 'title' && chosen.length === 0 ? t('imports.needsTitle') : undefined}
        options={choices.map((value) => ({
          value,
          label: columnNames(preview, value) || t('imports.unused'),
        }))}
        value={chosen}
        disabled={isBusy}
        onChange={(value) => onChange({ layout, mapping: { ...mapping, [field]: value } })}
      />
    );
  }

  return (
    <Sheet title={t('imports.columns')} onClose={onClose}>
      <Select
        label={t('imports.layout')}
        options={layouts.map((value) => ({ value, label: t(`imports.layouts.${value}`) }))}
        value={layout}
        disabled={isBusy}
        onChange={(value) => onChange({ layout: value })}
      />
      {layout !== 'lines' && fields.map(fieldSelect)}
      {problem && <Notice tone="danger" text={problem} />}
      <Button title={t('imports.showRows')} isBusy={isBusy} onPress={onClose} />
    </Sheet>
  );
}
