import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CabinBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import { getDepartureId, type Sailing } from '@/lib/domain/catalog';
import type { CruiseSummary } from '@/lib/domain/cruises/cruise-summary';
import { getGoalProgress, listGoalCabins } from '@/lib/domain/decisions/goal';
import type { Goal } from '@/lib/domain/records';
import { describeDeparture, toDeparture } from '@/lib/domain/sailings/saved';

interface GoalOptionsProps {
  sailing: Sailing;
  summary: CruiseSummary;
  onPick(goal: Goal): void;
}

/** One saved sailing, with a choice for each cabin that the chart lists on it. */
export function GoalOptions({ sailing, summary, onPick }: GoalOptionsProps): ReactNode {
  const { ships } = useCatalog();
  const { cruise, tiers, effectivePoints } = summary;
  const isGoalSailing =
    cruise.goal && getDepartureId(cruise.goal.departure) === getDepartureId(sailing);

  return (
    <ListGroup>
      <ListRow title={describeDeparture(sailing, ships)} subtitle={sailing.itinerary} />
      {listGoalCabins(sailing.offers).map((cabinType) => {
        const isSelected = Boolean(isGoalSailing) && cruise.goal?.cabinType === cabinType;
        const progress = getGoalProgress(cabinType, sailing.offers, tiers, effectivePoints);
        return (
          <Touchable
            key={cabinType}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onPick({ departure: toDeparture(sailing), cabinType })}
            style={styles.option}
          >
            <View style={styles.text}>
              <Row>
                <CabinBadge cabinType={cabinType} />
              </Row>
              <Text
                variant="detail"
                color={progress.isReached ? colors.success : colors.textSecondary}
              >
                {progress.text}
              </Text>
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? colors.accent : colors.textMuted}
            />
          </Touchable>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
});
