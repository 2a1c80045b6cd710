import type { SprintView } from '@cockpit/core/schemas/sprintView';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Section } from '@/components/ui';
import { useCsvExport } from '@/hooks/useImports';

export function ExportButtons({ view }: { view: SprintView }): ReactElement | null {
  const { t } = useTranslation();
  const { mutate: exportList, isPending, variables: exporting } = useCsvExport(view.sprint.id);
  const lists = (['tasks', 'spend'] as const).filter((list) => view[list].length > 0);
  if (lists.length === 0) return null;
  return (
    <Section title={t('imports.export.title')} icon="share">
      <Row wrap>
        {lists.map((list) => (
          <Button
            key={list}
            look="ghost"
            icon="document-text"
            title={t(`imports.export.${list}`)}
            isBusy={isPending && exporting === list}
            onPress={() => exportList(list)}
          />
        ))}
      </Row>
    </Section>
  );
}
