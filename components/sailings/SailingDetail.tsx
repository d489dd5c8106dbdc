import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookingActions } from '@/components/decisions/BookingActions';
import { useSaveToggle } from '@/components/saved/use-save-toggle';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { useCatalog } from '@/lib/catalog/hooks';
import type { Chart, Sailing } from '@/lib/domain/catalog';
import { getReward, type Standing } from '@/lib/domain/sailings/listings';
import { describePreview, type PointsSource } from '@/lib/domain/sailings/points-source';
import { describeDeparture } from '@/lib/domain/sailings/saved';
import { getSailingShareFilters } from '@/lib/domain/sailings/shared-link';

import { useFilters } from './browser-store';
import { RewardCard } from './RewardCard';
import { RewardTable } from './RewardTable';
import { SailingHero } from './SailingHero';
import { SailingTerms } from './SailingTerms';
import { useChartCaption } from './use-chart-caption';
import { useShareFilters } from './use-shared-links';

interface SailingDetailProps {
  sailing: Sailing;
  chart: Chart;
  source: PointsSource;
}

export function SailingDetail({ sailing, chart, source }: SailingDetailProps): ReactNode {
  const { ships } = useCatalog();
  const chartCaption = useChartCaption(chart.id);
  const filters = useFilters();
  const shareFilters = useShareFilters();
  const { isSaved, toggleSave } = useSaveToggle(sailing);

  // A sailing is read against its own chart's tiers, even if `source` belongs to another chart.
  const standing: Standing = { tiers: chart.tiers, points: source.points, canEarn: source.canEarn };
  const expectedChartId = source.chart?.id === chart.id ? source.expectedChartId : chart.id;
  const isPreview = !chart.isFinal || expectedChartId !== chart.id;
  const reward = getReward(sailing.offers, standing);

  function handleShare(): Promise<void> {
    const item = { sailing, offer: reward?.offer ?? null };
    return shareFilters(
      getSailingShareFilters(item, filters, ships),
      `${describeDeparture(sailing, ships)}: ${sailing.itinerary}`,
    );
  }

  return (
    <Screen
      title="Sailing"
      subtitle={chartCaption}
      footer={
        <Row isWrapping>
          <Button
            variant="secondary"
            icon="share-outline"
            label="Share"
            onPress={handleShare}
            style={styles.action}
          />
          <Button
            variant={isSaved ? 'tinted' : 'primary'}
            icon={isSaved ? 'heart' : 'heart-outline'}
            label={isSaved ? 'Saved' : 'Save'}
            onPress={toggleSave}
            style={styles.action}
          />
        </Row>
      }
    >
      <SailingHero sailing={sailing} />
      {isPreview && (
        <Banner tone="warning" title="Preview" message={describePreview(chart, expectedChartId)} />
      )}
      {reward && (
        <RewardCard sailing={sailing} reward={reward} standing={standing} source={source} />
      )}
      <BookingActions sailing={sailing} />
      <RewardTable
        sailing={sailing}
        standing={standing}
        isExploring={Boolean(source.params.tierId)}
      />
      <SailingTerms sailing={sailing} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
