import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useIsWide } from '@/hooks/useIsWide';
import { colors, space, type Space } from '@/theme';

interface GroupProps extends ViewProps {
  gap?: Space | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...rest }: GroupProps): ReactElement {
  return <View {...rest} style={[gaps[gap], fill && styles.fill, style]} />;
}

interface RowProps extends GroupProps {
  wrap?: boolean;
  spread?: boolean;
  top?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, top, style, ...rest }: RowProps): ReactElement {
  const layout = [styles.row, wrap && styles.wrap, spread && styles.spread, top && styles.top, style];
  return <Column {...rest} gap={gap} style={layout} />;
}

/** Its children sit in equal columns on a wide screen, and stack on a phone. */
export function SideBySide({ children, gap = 'xxl' }: Pick<GroupProps, 'children' | 'gap'>): ReactElement {
  const isWide = useIsWide();
  return (
    <Column gap={gap} style={isWide && [styles.row, styles.top]}>
      {Children.map(children, (child) => child && <View style={isWide && styles.fill}>{child}</View>)}
    </Column>
  );
}

/** Columns that fill a `fixed` screen, each scrolling by itself. */
export function Panes({ children }: Pick<GroupProps, 'children'>): ReactElement {
  return (
    <Column fill gap="lg" style={styles.panes}>
      {children}
    </Column>
  );
}

/** Cards in one column on a phone, and dealt into two on a wide screen. */
export function CardGrid({ children }: Pick<GroupProps, 'children'>): ReactElement {
  const cards = Children.toArray(children);
  if (!useIsWide()) return <Column>{cards}</Column>;
  return (
    <Row top gap="md">
      {[0, 1].map((side) => (
        <Column key={side} fill>
          {cards.filter((_, index) => index % 2 === side)}
        </Column>
      ))}
    </Row>
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries({ ...space, none: 0 }).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  panes: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  divider: { height: 1, backgroundColor: colors.hairline },
});
