import { refusalToAdd } from '@cockpit/core/rules/focus';
import { limits } from '@cockpit/core/rules/limits';
import type { Today } from '@cockpit/core/schemas/today';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Composer, Icon, Notice, Tap, Text } from '@/components/ui';
import type { FocusDraft } from '@/hooks/useFocusEdits';
import { t } from '@/lib/i18n';
import { explainProblem } from '@/lib/problems';
import { colors, radius, space } from '@/theme';
import { useSuggestions } from './useSuggestions';

const SHOWN_UNASKED = 3;

interface QuickAddProps {
  /** What the suggestions come from. It may be a frame old, so adding goes through `add`. */
  today: Today;
  add(draft: FocusDraft): Promise<void>;
}

interface SuggestionsProps extends QuickAddProps {
  typed: string;
  onAdded(): void;
}

function Suggestions({ today, add, typed, onAdded }: SuggestionsProps): ReactElement {
  const suggestions = useSuggestions(today, typed);
  const [isExpanded, setExpanded] = useState(false);
  const [refused, setRefused] = useState<{ reason: string; listLength: number } | null>(null);
  const unasked = typed || today.focus.length === 0 ? SHOWN_UNASKED : 0;
  const shown = isExpanded && !typed ? suggestions : suggestions.slice(0, unasked);

  function pick(draft: FocusDraft): void {
    const listLength = today.focus.length;
    if (!refusalToAdd(today, draft.refId)) onAdded();
    add(draft).catch((error: unknown) => setRefused({ reason: explainProblem(error), listLength }));
  }

  return (
    <>
      {refused?.listLength === today.focus.length && <Notice tone="danger" text={refused.reason} />}
      {shown.length > 0 && (
        <Text variant="meta" style={styles.heading}>
          {t('focus.suggestions.title')}
        </Text>
      )}
      {shown.map(({ draft, detail }) => (
        <Tap
          key={draft.refId}
          label={t('focus.suggestions.add', draft)}
          onPress={() => pick(draft)}
          style={styles.suggestion}
        >
          <Icon name={draft.refType === 'bug' ? 'bug-outline' : 'ticket-outline'} size={18} color="muted" />
          <Column gap="none" fill>
            <Text color="white" numberOfLines={2}>
              {draft.text}
            </Text>
            <Text variant="meta">{detail}</Text>
          </Column>
          <Icon name="add-circle" size={22} />
        </Tap>
      ))}
      {!typed && suggestions.length > unasked && (
        <Button
          look="quiet"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          title={t(isExpanded ? 'focus.suggestions.hide' : 'focus.suggestions.show')}
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </>
  );
}

export const QuickAdd = memo(function QuickAdd({ today, add }: QuickAddProps): ReactElement {
  return (
    <Composer
      label={t('focus.quickAdd')}
      submitLabel={t('focus.quickAddSubmit')}
      maxLength={limits.title}
      onSubmit={(text) => add({ refType: 'free', refId: null, text })}
      below={(typed, clear) => <Suggestions today={today} add={add} typed={typed} onAdded={clear} />}
    />
  );
});

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  heading: { marginTop: space.xs },
  toggle: { alignSelf: 'flex-start' },
});
