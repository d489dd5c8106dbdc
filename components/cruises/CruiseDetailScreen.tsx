import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CasinoChip } from '@/components/casino-finder/CasinoChip';
import { CruiseBooking } from '@/components/certificates/CruiseBooking';
import { CruiseCertificates } from '@/components/certificates/CruiseCertificates';
import { useHasOpenDeadline } from '@/components/certificates/use-certificates';
import { GoalRow } from '@/components/decisions/GoalRow';
import { NextTierCard } from '@/components/decisions/NextTierCard';
import { PointsHistory } from '@/components/points/PointsHistory';
import { getSailingsHref } from '@/components/sailings/hrefs';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { getChartAvailability } from '@/lib/domain/cruises/chart-availability';
import { formatDateRange } from '@/lib/domain/dates';
import type { Cruise } from '@/lib/domain/records';
import { deleteRecord } from '@/lib/domain/snapshots/changes';
import { formatTier } from '@/lib/domain/tiers';
import { useSaveChanges } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';
import { useToday } from '@/lib/services/time';

import { BalanceCard } from './BalanceCard';
import { RedeemNotice } from './RedeemNotice';
import { useCruiseSummary } from './use-cruise-summary';

export function CruiseDetailScreen({ cruise }: { cruise: Cruise }): ReactNode {
  const summary = useCruiseSummary(cruise);
  const { shipName, phase, chart, effectiveTier } = summary;
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();
  const availability = getChartAvailability(summary);
  const missingChartColor = phase === 'past' ? colors.textSecondary : colors.warning;
  const params = { cruiseId: cruise.id };
  const today = useToday();
  // From the day of disembarkation, an open deadline matters more than the balance.
  const isDeadlineFirst = useHasOpenDeadline(cruise.id) && today >= cruise.disembarkDate;
  const certificates = <CruiseCertificates cruise={cruise} />;
  const booking = <CruiseBooking cruiseId={cruise.id} />;

  async function deleteCruise(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this cruise?',
      message: `${shipName} will be deleted with its points, certificates and checklist. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveChanges(deleteRecord('cruises', cruise.id)))) {
      router.dismissTo('/');
    }
  }

  return (
    <Screen
      title={shipName}
      subtitle={formatDateRange(cruise.sailDate, cruise.disembarkDate)}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit cruise"
          onPress={() => router.navigate({ pathname: '/cruise-form', params })}
        />
      }
      footer={
        <Button
          label="Log points"
          icon="add-circle"
          variant={phase === 'active' ? 'primary' : 'secondary'}
          onPress={() => router.navigate({ pathname: '/log-points', params })}
        />
      }
    >
      <RedeemNotice cruise={cruise} />
      {phase === 'upcoming' && booking}
      {isDeadlineFirst && certificates}
      <BalanceCard summary={summary} />
      <NextTierCard summary={summary} />
      <ListGroup>
        {chart && (
          <ListRow
            icon="compass"
            title={effectiveTier ? 'See your sailings' : 'Browse sailings'}
            subtitle={effectiveTier ? `What the ${formatTier(effectiveTier)} unlocks` : undefined}
            onPress={() => router.dismissTo(getSailingsHref(params))}
          />
        )}
        {phase !== 'past' && <GoalRow summary={summary} />}
        <ListRow
          icon="podium"
          title="Explore tiers"
          subtitle="The cabins at each tier"
          onPress={() => router.navigate({ pathname: '/tiers', params })}
        />
        <ListRow
          icon="qr-code"
          title="Scan offer code"
          subtitle="Confirms your tier"
          onPress={() => router.navigate({ pathname: '/scan', params })}
        />
        <ListRow
          icon={availability.isReady ? 'cloud-done' : 'time'}
          iconColor={availability.isReady ? colors.success : missingChartColor}
          title={`Reward chart ${summary.expectedChartId}`}
          subtitle={availability.isReady ? availability.shortLabel : availability.description}
          onPress={() => router.navigate({ pathname: '/choose-chart', params })}
        />
      </ListGroup>
      {!isDeadlineFirst && certificates}
      <PointsHistory summary={summary} />
      {phase !== 'upcoming' && booking}
      <Section title="On board">
        <Row isWrapping>
          <CasinoChip shipId={cruise.shipId} />
        </Row>
        {cruise.notes !== '' && (
          <Card>
            <Text selectable>{cruise.notes}</Text>
          </Card>
        )}
      </Section>
      <Button label="Delete cruise" icon="trash-outline" variant="danger" onPress={deleteCruise} />
    </Screen>
  );
}
