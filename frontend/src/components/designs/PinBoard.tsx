import type { DesignView } from '@cockpit/core/schemas/designs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Card, Tap, Text } from '@/components/ui';
import type { Spot } from '@/hooks/useDesigns';
import { sizes, space } from '@/theme';
import { Mockup } from './Mockup';
import { PinMark } from './PinMark';
import { TapSurface } from './TapSurface';

// A tall mockup is narrowed towards this height, but never below a phone's width.
const COMFORTABLE = { height: 620, width: 360 };

const placeAt = ({ x, y }: Spot): ViewStyle => ({ left: `${x * 100}%`, top: `${y * 100}%` });

interface PinBoardProps {
  design: DesignView;
  /** Where a comment is being written. */
  newSpot: Spot | null;
  onTap(spot: Spot): void;
  onOpenPin(id: string): void;
}

/** The board has exactly the image's shape, so that a fraction of it is the same spot at any width. */
export function PinBoard({ design, newSpot, onTap, onOpenPin }: PinBoardProps): ReactElement {
  const { t } = useTranslation();
  const aspectRatio = design.imageWidth / design.imageHeight;
  const maxWidth = Math.max(COMFORTABLE.width, COMFORTABLE.height * aspectRatio);
  return (
    <Card style={styles.card}>
      <Text variant="meta" centered>
        {t('designs.tapHint')}
      </Text>
      <View style={[styles.board, { aspectRatio, maxWidth }]}>
        <Mockup imageUrl={design.imageUrl} accessibilityLabel={design.title} contentFit="fill" />
        <TapSurface label={t('designs.pinHere')} onTap={onTap} />
        {design.pins.map((pin, index) => (
          <Tap
            key={pin.id}
            label={t(pin.resolved ? 'designs.resolvedPin' : 'designs.pin', { number: index + 1 })}
            style={[styles.pin, placeAt(pin)]}
            onPress={() => onOpenPin(pin.id)}
          >
            <PinMark number={index + 1} resolved={pin.resolved} />
          </Tap>
        ))}
        {newSpot && (
          <View style={[styles.pin, placeAt(newSpot)]}>
            <PinMark number={design.pins.length + 1} resolved={false} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  board: { width: '100%', alignSelf: 'center' },
  pin: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    marginLeft: -sizes.target / 2,
    marginTop: -sizes.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
