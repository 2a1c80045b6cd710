import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/lib/i18n';
import { goBack } from '@/lib/links';
import { colors, radius, space } from '@/theme';
import { IconButton, type IconButtonProps } from './Button';
import { Gradient } from './Gradient';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A title is large already, and any larger would break inside a word beside the buttons. */
const TITLE_GROWTH = 1.2;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Gives a pushed screen its back button, and says where that leads when nothing is behind it. */
  parent?: Href;
  actions?: (IconButtonProps | false | null | undefined)[];
  /** Below the title, inside the card. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  parent,
  actions = [],
  children,
}: ScreenHeaderProps): ReactElement {
  return (
    <Gradient name="header" style={[styles.card, !parent && styles.roomy]}>
      <Row gap="md">
        {parent && (
          <IconButton
            icon="arrow-back"
            look="onHeader"
            label={t('common.back')}
            onPress={() => goBack(parent)}
          />
        )}
        <Column gap="none" fill>
          <Text
            variant={parent ? 'heading' : 'display'}
            level={1}
            numberOfLines={2}
            maxFontSizeMultiplier={TITLE_GROWTH}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text color="white" numberOfLines={2} maxFontSizeMultiplier={TITLE_GROWTH}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <Row>
          {actions.map((action) => action && <IconButton key={action.label} look="onHeader" {...action} />)}
        </Row>
      </Row>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    gap: space.md,
    borderRadius: radius.header,
    backgroundColor: colors.violetStrong,
  },
  roomy: { paddingHorizontal: space.lg },
});
