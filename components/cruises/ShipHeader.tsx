import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';

interface ShipHeaderProps {
  shipClass: string | undefined;
  title: string;
  detail: string;
  hasChevron?: boolean;
}

/** The top of a cruise's card, on the gradient of its ship class. */
export function ShipHeader({ shipClass, title, detail, hasChevron }: ShipHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <ShipBackdrop shipClass={shipClass} />
      <Row isSpread>
        <Text variant="heading">{title}</Text>
        {hasChevron && <Icon name="chevron-forward" color={colors.textOnGradient} />}
      </Row>
      <Text variant="detail" color={colors.textOnGradient}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs, padding: spacing.lg, paddingBottom: 36 },
});
