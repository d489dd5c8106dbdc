import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';

import { PLUS_OUTLINE, PlusGlow } from './PlusGlow';
import type { Purchase } from './use-purchase';

type PriceProps = Pick<Purchase, 'price' | 'isLoadingPrice'>;

function Price({ price, isLoadingPrice }: PriceProps): ReactNode {
  if (isLoadingPrice) {
    return (
      <View accessible role="progressbar" aria-label="Loading the price">
        <Skeleton width={150} height={36} />
      </View>
    );
  }
  if (price === undefined) return <Text variant="heading">Price unavailable</Text>;
  return (
    <Row accessible isWrapping gap={6} style={styles.price}>
      <Text variant="title">{price}</Text>
      <Text color={colors.textSecondary}>per year</Text>
    </Row>
  );
}

/** The subscription's title, period and price, above what it adds. */
export function PlusOffer(props: PriceProps): ReactNode {
  return (
    <Card isFlush style={PLUS_OUTLINE}>
      <PlusGlow />
      <View style={styles.plan}>
        <Text variant="overline" color={colors.warning}>
          Tidemark Plus · Yearly
        </Text>
        <Price {...props} />
      </View>
      <Divider />
      <ListRow
        icon="heart"
        iconColor={colors.warning}
        title="Unlimited saved sailings"
        subtitle="Keep and rank every one"
      />
      <ListRow
        icon="link"
        iconColor={colors.warning}
        title="Shared sailing links"
        subtitle="Send and open a search"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  plan: { gap: spacing.xs, padding: spacing.lg },
  price: { alignItems: 'baseline' },
});
