import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import {
  formatCasinoYear,
  YEARLY_STATUSES,
  type CasinoYear,
  type YearlyStatus,
} from '@/lib/domain/decisions/casino-year';
import { getShipName } from '@/lib/domain/catalog';
import { formatDateRange } from '@/lib/domain/dates';
import { formatCount, formatNumber } from '@/lib/domain/format';

import { useCasinoYears } from './use-casino-years';

function StatusProgress({ status, points }: { status: YearlyStatus; points: number }): ReactNode {
  const isReached = points >= status.minPoints;
  return (
    <View accessible style={styles.status}>
      <Row isSpread isWrapping rowGap={0}>
        <Row gap={6}>
          <Text variant="bodyStrong">{status.name}</Text>
          {isReached && <Icon name="checkmark-circle" size={17} color={colors.success} />}
        </Row>
        <Text variant="detail" color={isReached ? colors.success : colors.textSecondary}>
          {isReached ? 'Reached' : 'Starts'} at {formatNumber(status.minPoints)}
        </Text>
      </Row>
      <ProgressBar
        fraction={Math.min(points / status.minPoints, 1)}
        color={isReached ? colors.success : colors.accent}
      />
    </View>
  );
}

function YearSection({ year }: { year: CasinoYear }): ReactNode {
  const { ships } = useCatalog();
  const total = [formatNumber(year.points), year.status?.name].filter(Boolean).join(' · ');
  return (
    <Section title={formatCasinoYear(year.startYear)} detail={total}>
      <ListGroup>
        {year.cruises.map(({ cruise, balance }) => (
          <ListRow
            key={cruise.id}
            title={getShipName(ships, cruise.shipId)}
            subtitle={formatDateRange(cruise.sailDate, cruise.disembarkDate)}
            value={
              <Text variant="bodyStrong" isTabular>
                {formatNumber(balance)}
              </Text>
            }
            onPress={() =>
              router.navigate({ pathname: '/cruises/[cruiseId]', params: { cruiseId: cruise.id } })
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function CasinoYearScreen(): ReactNode {
  const years = useCasinoYears();
  const [{ startYear, points, cruises }] = years;

  return (
    <Screen
      title="Casino year"
      subtitle={formatCasinoYear(startYear)}
      footer={
        <Button
          label="Add a past cruise"
          icon="add"
          variant="secondary"
          onPress={() => router.navigate({ pathname: '/cruise-form', params: { phase: 'past' } })}
        />
      }
    >
      <Card style={styles.hero}>
        <View accessible>
          <Text variant="display" isTabular isCentered>
            {formatNumber(points)}
          </Text>
          <Text color={colors.textSecondary} isCentered>
            {cruises.length > 0
              ? `points across ${formatCount(cruises.length, 'cruise')}`
              : 'points so far'}
          </Text>
        </View>
        {YEARLY_STATUSES.map((status) => (
          <StatusProgress key={status.name} status={status} points={points} />
        ))}
        <Text variant="detail" color={colors.textMuted}>
          An estimate from your own logs, by disembark date. Yearly status is separate from the
          certificate tier you earn on each cruise.
        </Text>
      </Card>
      {years
        .filter((year) => year.cruises.length > 0)
        .map((year) => (
          <YearSection key={year.startYear} year={year} />
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xl, paddingTop: spacing.xl },
  status: { gap: spacing.sm },
});
