import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing, withOpacity } from '@/constants/theme';
import { useNotificationPermission } from '@/lib/records/notification-permission';
import { useReconciler, useReconcileStatus } from '@/lib/records/reconcile-context';
import { useServices } from '@/lib/services/services';

interface Warning {
  title: string;
  message: string;
  action: { label: string; onPress(): void };
}

function useWarning(): Warning | null {
  const { errorReporter, systemLinks } = useServices();
  const { status, request } = useNotificationPermission();
  const { refresh } = useReconciler();
  const hasFailed = useReconcileStatus((reconcileStatus) => reconcileStatus.hasFailed);

  if (status === 'undetermined') {
    return {
      title: 'Reminders are off',
      message: 'Allow notifications to hear about a deadline before it passes.',
      action: { label: 'Turn on', onPress: request },
    };
  }
  if (status === 'denied') {
    return {
      title: 'Reminders are off',
      message: 'None will arrive until you allow notifications in your phone’s settings.',
      action: {
        label: 'Open Settings',
        onPress: () => systemLinks.openSettings().catch(errorReporter.report),
      },
    };
  }
  if (!hasFailed) return null;
  return {
    title: 'Reminders not set',
    message: 'Your phone didn’t accept every reminder, so some may not arrive.',
    action: { label: 'Try again', onPress: refresh },
  };
}

/** Says that reminders will not arrive, and offers the next step. Renders nothing when they will. */
export function ReminderWarning({ isCompact = false }: { isCompact?: boolean }): ReactNode {
  const warning = useWarning();
  if (!warning) return null;
  if (!isCompact) return <Banner tone="warning" icon="notifications-off" {...warning} />;

  const { title, action } = warning;
  return (
    <Touchable aria-label={`${title}. ${action.label}`} onPress={action.onPress} style={styles.bar}>
      <Icon name="notifications-off" size={16} color={colors.warning} />
      <Row isSpread isWrapping rowGap={0} style={styles.text}>
        <Text variant="detail">{title}</Text>
        <Text variant="label" color={colors.warning}>
          {action.label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: withOpacity(colors.warning, 0.35),
    backgroundColor: withOpacity(colors.warning, 0.07),
  },
  text: { flex: 1 },
});
