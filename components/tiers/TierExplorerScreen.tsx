import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useCruiseSummary } from '@/components/cruises/use-cruise-summary';
import { NextTierCard } from '@/components/decisions/NextTierCard';
import { useFutureSailings } from '@/components/decisions/use-future-sailings';
import { getSailingsHref } from '@/components/sailings/hrefs';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { getChartAvailability } from '@/lib/domain/cruises/chart-availability';
import type { Cruise } from '@/lib/domain/records';
import { formatChartName } from '@/lib/domain/sailings/points-source';
import { useServices } from '@/lib/services/services';

import { TierCard } from './TierCard';

const CONFIRMATION_HINT = 'The offer code on your certificate confirms your tier.';

export function TierExplorerScreen({ cruise }: { cruise: Cruise }): ReactNode {
  const summary = useCruiseSummary(cruise);
  const { shipName, chart, tiers, effectiveTier, confirmedTier } = summary;
  const { catalogLabel } = useServices().config;
  const chartSailings = useFutureSailings(chart);
  const availability = getChartAvailability(summary);
  const params = { cruiseId: cruise.id };

  return (
    <Screen title="Explore tiers" subtitle={shipName}>
      {cruise.confirmedTierId === null ? (
        <Banner
          tone="warning"
          title="Preview – not confirmed"
          message={
            availability.isReady
              ? CONFIRMATION_HINT
              : `${availability.description} ${CONFIRMATION_HINT}`
          }
          action={{
            label: 'Scan offer code',
            onPress: () => router.navigate({ pathname: '/scan', params }),
          }}
        />
      ) : (
        !availability.isReady && (
          <Banner
            tone="warning"
            title={availability.shortLabel}
            message={availability.description}
          />
        )
      )}
      <NextTierCard summary={summary} />
      <Section
        title={chart ? formatChartName(chart.id) : 'Tiers'}
        detail={(chart && catalogLabel) ?? undefined}
        footnote={
          chart
            ? 'FreePlay needs a next-cruise deposit made on board.'
            : 'These are the latest known thresholds. Sailings appear once the chart is on your phone.'
        }
      >
        {tiers.map((tier, tierIndex) => (
          <TierCard
            key={tier.id}
            tier={tier}
            tierIndex={tierIndex}
            chartSailings={chartSailings}
            isCurrent={tier === effectiveTier}
            isConfirmed={tier === confirmedTier}
            onOpen={() => router.dismissTo(getSailingsHref({ ...params, tierId: tier.id }))}
          />
        ))}
      </Section>
    </Screen>
  );
}
