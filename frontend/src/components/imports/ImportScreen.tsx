import type { ImportPreview } from '@cockpit/core/schemas/imports';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Field, FooterActions } from '@/components/form';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Input,
  Loaded,
  Notice,
  Row,
  Screen,
  SideBySide,
  Text,
} from '@/components/ui';
import { useImport, useImportPreview } from '@/hooks/useImports';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSprintView } from '@/hooks/useSprints';
import { goBack, links } from '@/lib/links';
import { explainProblem } from '@/lib/problems';
import { pickImportFile, type ImportSource } from '@/services/importFile';
import { ColumnsSheet, describeMapping, type ReadingChoices } from './ColumnsSheet';
import { PreviewList } from './PreviewList';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: sprintId } = useLocalSearchParams<{ id: string }>();
  const read = useSprintView(sprintId);
  const previewing = useImportPreview();
  const importing = useImport();
  const [pasted, setPasted] = useState('');
  const [shown, setShown] = useState<{ source: ImportSource; preview: ImportPreview } | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [isMapping, setMapping] = useState(false);
  const frame = {
    wide: true,
    title: t('imports.title'),
    subtitle: read.data?.sprint.name,
    parent: links.board(sprintId),
  };
  const explain = (error: unknown): void => setProblem(explainProblem(error));

  useLeaveGuard(pasted.trim() !== '' && !importing.isSuccess);
  // In an effect, so that the guard is down before the screen leaves.
  useEffect(() => {
    if (importing.isSuccess) goBack(links.board(sprintId));
  }, [importing.isSuccess, sprintId]);

  function showPreview(source: ImportSource, choices?: ReadingChoices): void {
    setProblem(null);
    previewing.mutate(
      { sprintId, text: source.text, ...choices },
      {
        onError: explain,
        onSuccess(preview) {
          setShown({ source, preview });
          if (preview.mapping.title.length === 0) setMapping(true);
        },
      },
    );
  }

  function startOver(): void {
    previewing.reset();
    setProblem(null);
    setShown(null);
  }

  const notice = problem && <Notice tone="danger" text={problem} />;
  if (shown) {
    const { source, preview } = shown;
    const { rows } = preview;
    const submit = (
      <Button
        look="emphasis"
        title={t('imports.submit', { count: rows.length })}
        disabled={rows.length === 0 || previewing.isPending}
        isBusy={importing.isPending}
        onPress={() => importing.mutate({ sprintId, rows }, { onError: explain })}
      />
    );
    const summary = (
      <Card>
        <Column gap="xs">
          <Text variant="title" level={2} numberOfLines={2}>
            {source.name}
          </Text>
          <Text>{describeMapping(preview)}</Text>
        </Column>
        <Row wrap>
          <Button look="ghost" icon="options" title={t('imports.change')} onPress={() => setMapping(true)} />
          <Button look="quiet" title={t('imports.startOver')} onPress={startOver} />
        </Row>
      </Card>
    );
    return (
      <Screen
        {...frame}
        fixed
        footer={
          <FooterActions>
            {!isMapping && notice}
            {submit}
          </FooterActions>
        }
      >
        <PreviewList preview={preview} header={summary} />
        {isMapping && (
          <ColumnsSheet
            preview={preview}
            isBusy={previewing.isPending}
            problem={problem}
            onChange={(choices) => showPreview(source, choices)}
            onClose={() => setMapping(false)}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen {...frame} footer={notice}>
      <Loaded read={read}>
        {({ sprint }) =>
          sprint.state === 'closed' ? (
            <EmptyState
              icon="lock-closed"
              title={t('imports.closed', { sprint: sprint.name })}
              text={t('imports.closedText')}
            />
          ) : (
            <SideBySide>
              <Column>
                <Field label={t('imports.paste')}>
                  <Input
                    multiline
                    label={t('imports.paste')}
                    placeholder={t('imports.example')}
                    value={pasted}
                    onChangeText={setPasted}
                    style={styles.paste}
                  />
                </Field>
                <Button
                  look="emphasis"
                  title={t('imports.preview')}
                  disabled={pasted.trim() === ''}
                  isBusy={previewing.isPending}
                  onPress={() => showPreview({ name: t('imports.pasted'), text: pasted })}
                />
              </Column>
              <Card>
                <Text variant="title" level={2}>
                  {t('imports.file.title')}
                </Text>
                <Text>{t('imports.file.text')}</Text>
                <Button
                  look="ghost"
                  icon="document-attach"
                  title={t('imports.file.choose')}
                  disabled={previewing.isPending}
                  onPress={() => pickImportFile().then((file) => file && showPreview(file), explain)}
                />
              </Card>
            </SideBySide>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ paste: { height: 180 } });
