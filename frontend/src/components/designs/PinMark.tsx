import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { colors, radius, space } from '@/theme';

export function PinMark({ number, resolved }: { number: number; resolved: boolean }): ReactElement {
  return (
    <View style={[styles.mark, resolved && styles.resolved]}>
      {resolved && <Icon name="checkmark" size={12} color="white" />}
      <Text variant="tag" maxFontSizeMultiplier={1.2}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    height: 28,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.violetStrong,
  },
  resolved: { paddingRight: space.sm, backgroundColor: colors.edge },
});
