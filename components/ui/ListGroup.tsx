import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Card } from './Card';

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** A card that draws a divider between its children. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isFlush>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.border },
});
