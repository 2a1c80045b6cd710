import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatNumber } from '@/lib/format';
import { t } from '@/lib/i18n';
import { explainProblem } from '@/lib/problems';
import { sizes, space } from '@/theme';
import { IconButton } from './Button';
import type { IconName } from './Icon';
import { Input } from './Input';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ComposerProps {
  /** Also its placeholder. */
  label: string;
  submitLabel: string;
  icon?: IconName;
  maxLength: number;
  multiline?: boolean;
  leading?: ReactNode;
  /** Shown under the box, such as suggestions. `clear` empties the box and keeps the keyboard. */
  below?(entry: string, clear: () => void): ReactNode;
  onType?(text: string): void;
  /** When it throws, the text comes back with the reason. */
  onSubmit(text: string): unknown;
}

/** One box and one button, for quick add, comments and chat. It keeps the keyboard up between entries. */
export function Composer(props: ComposerProps): ReactElement {
  const { label, submitLabel, icon = 'add', maxLength, multiline, leading, below, onType, onSubmit } = props;
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const latest = useRef(text);
  const entry = text.trim();
  const isTooLong = entry.length > maxLength;

  function type(next: string): void {
    latest.current = next;
    setText(next);
    setProblem(null);
    onType?.(next);
  }

  async function submit(): Promise<void> {
    if (!entry || isTooLong || latest.current !== text) return;
    type('');
    try {
      await onSubmit(entry);
    } catch (error) {
      type([entry, latest.current].filter(Boolean).join(' '));
      setProblem(explainProblem(error));
    }
  }

  const count = t('common.characterCount', {
    used: formatNumber(entry.length),
    max: formatNumber(maxLength),
  });
  const remark = problem ?? (entry.length > maxLength * 0.9 ? count : null);
  const isWrong = isTooLong || problem !== null;
  return (
    <Column gap="xs">
      <Row>
        {leading}
        <Input
          label={label}
          placeholder={label}
          value={text}
          onChangeText={type}
          onSubmitEditing={multiline ? undefined : submit}
          blurOnSubmit={false}
          enterKeyHint={multiline ? 'enter' : 'send'}
          multiline={multiline}
          numberOfLines={
            multiline ? Math.min(text.split('\n').length + Math.floor(text.length / 32), 5) : undefined
          }
          isInvalid={isWrong}
          style={styles.input}
        />
        <IconButton
          icon={icon}
          label={submitLabel}
          look="primary"
          disabled={!entry || isTooLong}
          onPress={submit}
        />
      </Row>
      {remark && (
        <Text variant="meta" color={isWrong ? 'danger' : 'muted'} role={isWrong ? 'alert' : undefined}>
          {remark}
        </Text>
      )}
      {below?.(entry, () => type(''))}
    </Column>
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minHeight: sizes.target + space.xs, maxHeight: 140 } });
