import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon, IconTile, type IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, spacing } from '@/constants/theme';
import type { ChecklistSection } from '@/lib/domain/checklist/checklist';
import { PHASE_LABELS } from '@/lib/domain/checklist/checklist-defaults';
import type { ChecklistPhase } from '@/lib/domain/records';

import { CHECKBOX_SIZE, ChecklistRow, checklistRowStyles } from './ChecklistRow';

export const PHASE_ICONS: Record<ChecklistPhase, IconName> = {
  boarding: 'boat',
  nightly: 'moon',
  before_last_night: 'hourglass',
  debarkation: 'sunny',
};

interface PhaseSectionProps {
  cruiseId: string;
  section: ChecklistSection;
  /** Marks the current phase, such as `Now`. */
  currentLabel: string;
}

export function PhaseSection({ cruiseId, section, currentLabel }: PhaseSectionProps): ReactNode {
  const { phase, isCurrent, entries, doneCount } = section;
  const isLargeText = useIsLargeText();
  const isComplete = doneCount === entries.length;
  const progress = isComplete ? 'All done' : `${doneCount} of ${entries.length} done`;
  const phaseColor = isCurrent ? colors.accent : colors.textSecondary;
  return (
    <View style={styles.section}>
      <Row gap={spacing.md}>
        {!isLargeText && (
          <IconTile name={PHASE_ICONS[phase]} color={isComplete ? colors.success : phaseColor} />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant="subheading" maxFontSizeMultiplier={1.6}>
            {PHASE_LABELS[phase]}
          </Text>
          <Text variant="detail" color={isComplete ? colors.success : colors.textSecondary}>
            {progress}
          </Text>
        </View>
        {isCurrent && <Badge label={currentLabel} color={colors.accent} />}
      </Row>
      <ListGroup>
        {entries.map((entry) => (
          <ChecklistRow key={entry.item.id} entry={entry} />
        ))}
        <Touchable
          aria-label={`Add an item to ${PHASE_LABELS[phase]}`}
          onPress={() =>
            router.navigate({ pathname: '/checklist-item', params: { cruiseId, phase } })
          }
          style={checklistRowStyles.row}
        >
          <Icon name="add" size={CHECKBOX_SIZE} color={colors.accent} />
          <Text variant="label" color={colors.accent}>
            Add an item
          </Text>
        </Touchable>
      </ListGroup>
      {phase === 'nightly' && (
        <Text variant="detail" color={colors.textMuted} style={styles.footnote}>
          These clear at 6 AM each day.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
  footnote: { paddingHorizontal: spacing.xs },
  titles: { flex: 1 },
});
