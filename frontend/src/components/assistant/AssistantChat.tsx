import { limits } from '@cockpit/core/rules/limits';
import { intents } from '@cockpit/core/rules/questions';
import type { AssistantAnswer } from '@cockpit/core/schemas/assistant';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Bubble,
  Button,
  Column,
  Composer,
  EmptyState,
  ListRow,
  Notice,
  Row,
  Spinner,
  Text,
} from '@/components/ui';
import { useWorkspace } from '@/hooks/useWorkspace';
import { openItem } from '@/lib/links';
import { explainProblem } from '@/lib/problems';
import { space } from '@/theme';

const EXCHANGES_KEPT = 10;

interface Exchange {
  number: number;
  question: string;
  answer: AssistantAnswer;
}

function ExchangeView({ question, answer }: Exchange): ReactElement {
  return (
    <>
      <Bubble isOwn>
        <Text variant="large" color="white">
          {question}
        </Text>
      </Bubble>
      <Bubble isOwn={false}>
        <Text variant="large" color="white" role="status">
          {answer.text}
        </Text>
      </Bubble>
      {answer.items.map(({ type, id, sprintId, title, detail }, index) => (
        <ListRow key={index} title={title} subtitle={detail} onPress={() => openItem(type, id, sprintId)} />
      ))}
    </>
  );
}

export function AssistantChat(): ReactElement {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const [problem, setProblem] = useState<string | null>(null);
  const scroller = useRef<ScrollView>(null);
  const asking = useMutation({
    networkMode: 'always',
    mutationFn: (text: string) => api.request('POST /assistant/query', { text }),
    onSuccess(answer, question) {
      setProblem(null);
      setExchanges((earlier) =>
        [...earlier, { number: (earlier.at(-1)?.number ?? 0) + 1, question, answer }].slice(-EXCHANGES_KEPT),
      );
    },
  });
  const suggest = (question: string): void =>
    asking.mutate(question, { onError: (error) => setProblem(explainProblem(error)) });

  return (
    <>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.log}>
        {exchanges.length === 0 && (
          <EmptyState icon="sparkles" title={t('assistant.intro')} text={t('assistant.introText')} />
        )}
        {exchanges.map((exchange) => (
          <Column
            key={exchange.number}
            gap="sm"
            onLayout={({ nativeEvent }) =>
              exchange === exchanges.at(-1) && scroller.current?.scrollTo({ y: nativeEvent.layout.y })
            }
          >
            <ExchangeView {...exchange} />
          </Column>
        ))}
        {asking.isPending && <Spinner />}
        {problem && <Notice tone="danger" text={problem} />}
        <Row wrap>
          {intents.map((intent) => {
            const question = t(`assistant.suggestions.${intent}`);
            return <Button key={intent} look="ghost" title={question} onPress={() => suggest(question)} />;
          })}
        </Row>
      </ScrollView>
      <Column style={styles.composer}>
        <Composer
          label={t('assistant.ask')}
          submitLabel={t('assistant.submit')}
          icon="send"
          maxLength={limits.note}
          onSubmit={asking.mutateAsync}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ log: { gap: space.lg }, composer: { paddingBottom: space.md } });
