import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';

const ROW_COUNT = 4;

/** Placeholders in the shape of a `SailingRow`. */
export function SailingRowSkeletons(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading sailings" style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap={spacing.md}>
            <Skeleton width={56} height={66} />
            <View style={styles.lines}>
              <Skeleton width="75%" height={16} />
              <Skeleton width="55%" height={12} />
              <Skeleton width="40%" height={12} />
            </View>
          </Row>
          <Skeleton width={130} height={24} borderRadius={radii.pill} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingTop: spacing.xs },
  lines: { flex: 1, gap: 10 },
});
