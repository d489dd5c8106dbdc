import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useCruiseSummary } from '@/components/cruises/use-cruise-summary';
import { useFilters } from '@/components/sailings/browser-store';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import type { CruiseSummary } from '@/lib/domain/cruises/cruise-summary';
import {
  CHANGE_KINDS,
  countChanges,
  describeFreePlayChange,
  type TierStep,
} from '@/lib/domain/decisions/tier-comparison';
import { formatCount, formatNumber } from '@/lib/domain/format';
import type { Cruise } from '@/lib/domain/records';
import { describeFilter, listActiveFilterKeys } from '@/lib/domain/sailings/filter-set';
import { formatTier } from '@/lib/domain/tiers';

import { CHANGE_APPEARANCES } from './change-kinds';
import { ChangeRow } from './ChangeRow';
import { ComparisonPlaceholder } from './ComparisonPlaceholder';
import { PreviewBanner } from './PreviewBanner';
import { useTierComparison } from './use-tier-comparison';
import { WagerDisclosure } from './WagerDisclosure';

function StepCard({ step, summary }: { step: TierStep; summary: CruiseSummary }): ReactNode {
  const pointsNeeded = step.nextTier.minPoints - summary.effectivePoints;
  const freePlayChange = describeFreePlayChange(step);
  return (
    <Card>
      <Row isWrapping>
        <Text variant="heading" color={colors.textSecondary}>
          {formatTier(step.tier)}
        </Text>
        <Icon name="arrow-forward" />
        <Text variant="heading">{formatTier(step.nextTier)}</Text>
      </Row>
      <Text variant="bodyStrong" color={colors.accent}>
        {formatCount(pointsNeeded, 'point')} away
      </Text>
      {freePlayChange !== null && (
        <Text variant="detail" color={colors.textSecondary}>
          FreePlay: <Text variant="label">{freePlayChange}</Text>, with a next-cruise deposit made
          on board
        </Text>
      )}
      <WagerDisclosure points={pointsNeeded} />
    </Card>
  );
}

export function NextTierScreen({ cruise }: { cruise: Cruise }): ReactNode {
  const summary = useCruiseSummary(cruise);
  const { ships } = useCatalog();
  const filters = useFilters();
  const [isFiltered, setIsFiltered] = useState(false);
  const comparison = useTierComparison(summary, isFiltered);
  const header = { title: 'Next tier, compared', subtitle: summary.shipName };

  if (comparison.status !== 'ready') {
    return (
      <Screen {...header}>
        <ComparisonPlaceholder status={comparison.status} />
      </Screen>
    );
  }

  const { step, changes, savedChanges, savedVerdict } = comparison;
  const counts = countChanges(changes);
  const filterLabels = listActiveFilterKeys(filters).map((key) =>
    describeFilter(filters, key, ships),
  );
  const params = { cruiseId: cruise.id, filters: isFiltered ? 'on' : 'off' };

  return (
    <Screen {...header}>
      <PreviewBanner resolution={summary} />
      <StepCard step={step} summary={summary} />
      {savedVerdict !== null && (
        <Section title="Your saved sailings">
          <Text variant="bodyStrong">{savedVerdict}</Text>
          {savedChanges.map((change) => (
            <ChangeRow key={change.sailing.id} change={change} summary={summary} />
          ))}
        </Section>
      )}
      <Section
        title="What changes"
        detail={formatCount(changes.length, 'sailing')}
        footnote={
          filterLabels.length > 0
            ? undefined
            : 'Set filters on the Sailings tab to compare only the sailings you would take.'
        }
      >
        <ListGroup>
          {filterLabels.length > 0 && (
            <SwitchRow
              title="Use my filters"
              subtitle={filterLabels.join(' · ')}
              value={isFiltered}
              onChange={setIsFiltered}
            />
          )}
          {CHANGE_KINDS.map((kind) => {
            const { label, icon, color } = CHANGE_APPEARANCES[kind];
            return (
              <ListRow
                key={kind}
                icon={icon}
                iconColor={color}
                title={label}
                value={
                  <Text variant="subheading" isTabular>
                    {formatNumber(counts[kind])}
                  </Text>
                }
                onPress={() =>
                  router.navigate({ pathname: '/tier-changes', params: { ...params, kind } })
                }
              />
            );
          })}
        </ListGroup>
      </Section>
    </Screen>
  );
}
