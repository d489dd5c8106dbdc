import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A count or a status at the end of the title line. */
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactNode {
  return (
    <Row isSpread isWrapping rowGap={0} style={styles.inset}>
      <Text role="heading" variant="overline" color={colors.textMuted}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color={colors.textMuted}>
          {detail}
        </Text>
      )}
    </Row>
  );
}

interface SectionProps extends SectionHeaderProps {
  children: ReactNode;
  footnote?: string;
}

export function Section({ children, footnote, ...header }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader {...header} />
      {children}
      {footnote !== undefined && (
        <Text variant="detail" color={colors.textMuted} style={styles.inset}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: spacing.sm },
  inset: { paddingHorizontal: spacing.xs },
});
