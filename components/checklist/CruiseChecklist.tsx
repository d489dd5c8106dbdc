import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Row } from '@/components/ui/Row';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import { getShipName } from '@/lib/domain/catalog';
import { buildChecklist } from '@/lib/domain/checklist/checklist';
import { formatTripDay, getCruisePhase } from '@/lib/domain/cruises/cruises';
import { formatDate } from '@/lib/domain/dates';
import type { Cruise } from '@/lib/domain/records';
import { useRecords } from '@/lib/records/hooks';
import { useNow, useToday } from '@/lib/services/time';

import { PhaseSection } from './PhaseSection';

export function CruiseChecklist({ cruise }: { cruise: Cruise }): ReactNode {
  const { ships } = useCatalog();
  const today = useToday();
  const items = useRecords((records) => records.checklistItems);
  const sections = buildChecklist(cruise, items, useNow());

  const cruisePhase = getCruisePhase(cruise, today);
  const dateText = {
    upcoming: `Sails ${formatDate(cruise.sailDate)}`,
    active: formatTripDay(cruise, today),
    past: `Ended ${formatDate(cruise.disembarkDate)}`,
  }[cruisePhase];
  const entries = sections.flatMap((section) => section.entries);
  const doneCount = entries.filter(({ isDone }) => isDone).length;

  return (
    <>
      <Card isFlush>
        <ShipBackdrop
          shipClass={ships.find(({ id }) => id === cruise.shipId)?.class}
          hasShip={false}
        />
        <Row gap={spacing.md} style={styles.summary}>
          <View style={styles.titles}>
            <Text variant="subheading" maxFontSizeMultiplier={1.4}>
              {getShipName(ships, cruise.shipId)}
            </Text>
            <Text variant="detail" color={colors.textOnGradient}>
              {dateText}
            </Text>
          </View>
          <View accessible role="img" aria-label={`${doneCount} of ${entries.length} items done`}>
            <ProgressRing fraction={doneCount / entries.length} size={68} strokeWidth={6}>
              <Text variant="heading" maxFontSizeMultiplier={1.1} isTabular>
                {doneCount}
              </Text>
              <Text
                variant="caption"
                color={colors.textOnGradient}
                maxFontSizeMultiplier={1.1}
                style={styles.total}
              >
                of {entries.length}
              </Text>
            </ProgressRing>
          </View>
        </Row>
      </Card>
      {sections.map((section) => (
        <PhaseSection
          key={section.phase}
          cruiseId={cruise.id}
          section={section}
          currentLabel={cruisePhase === 'upcoming' ? 'Up next' : 'Now'}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  total: { marginTop: -spacing.xs },
});
