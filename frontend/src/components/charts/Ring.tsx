import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Text } from '@/components/ui';
import { formatPercent } from '@/lib/format';
import { colors, type Tone } from '@/theme';

interface RingProps {
  /** Null shows a dash, and anything from 100 a full ring. */
  percent: number | null;
  label: string;
  tone: Tone;
}

export function Ring({ percent, label, tone }: RingProps): ReactElement {
  const fill = Math.min(Math.max(percent ?? 0, 0), 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fill}
      aria-valuetext={formatPercent(percent)}
    >
      <CircularProgress
        size={68}
        width={7}
        fill={fill}
        rotation={0}
        lineCap="round"
        tintColor={colors[tone]}
        backgroundColor={colors.field}
      >
        {() => (
          <Text variant={(percent ?? 0) > 999 ? 'tag' : 'row'} allowFontScaling={false} numberOfLines={1}>
            {formatPercent(percent)}
          </Text>
        )}
      </CircularProgress>
    </View>
  );
}
