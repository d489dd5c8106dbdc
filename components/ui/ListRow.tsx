import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors, fonts, spacing } from '@/constants/theme';

import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './use-is-large-text';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: string;
  titleColor?: string;
}

interface ListRowProps extends RowContentProps {
  /** A figure, badge or button after the text. Large text moves it below. */
  value?: ReactNode;
  /** A small control at the end of the row, in place of the chevron. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  titleColor,
  value,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconTile name={icon} color={iconColor} />}
      <View style={styles.text}>
        <Text color={titleColor} style={styles.title}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color={colors.textSecondary}>
            {subtitle}
          </Text>
        )}
        {isLargeText && value && <View style={styles.stackedValue}>{value}</View>}
      </View>
      {!isLargeText && value}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color={colors.textMuted} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch without a row. `title` is read by screen readers. */
export function LabelledSwitch({
  title,
  value,
  onChange,
}: Pick<SwitchRowProps, 'title' | 'value' | 'onChange'>): ReactNode {
  return (
    <Switch
      accessibilityLabel={title}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.borderStrong, true: colors.accent }}
      ios_backgroundColor={colors.borderStrong}
      thumbColor={colors.text}
    />
  );
}

export function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...content}
      trailing={<LabelledSwitch title={content.title} value={value} onChange={onChange} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  stackedValue: { alignItems: 'flex-start', marginTop: spacing.xs },
  title: { fontFamily: fonts.medium },
});
