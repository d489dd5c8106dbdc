import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PlusCard } from '@/components/plus/PlusCard';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TabScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';
import { REMINDER_KINDS } from '@/lib/domain/reminders/reminder';
import { usePreferences } from '@/lib/records/hooks';
import { useNotificationPermission } from '@/lib/records/notification-permission';

import { CatalogRow } from './CatalogRow';
import { DamagedFileBanner } from './DamagedFileBanner';
import { INDEPENDENCE_NOTICE } from './independence-notice';
import { useSyncStatus } from './use-sync-status';

function RemindersRow(): ReactNode {
  const { status } = useNotificationPermission();
  const disabledCount = usePreferences(({ disabledReminderKinds }) => disabledReminderKinds.length);
  const isBlocked = status === 'denied' || status === 'undetermined';
  const kindCount = REMINDER_KINDS.length;
  const countText =
    disabledCount === 0 ? 'All on' : `${kindCount - disabledCount} of ${kindCount} on`;
  return (
    <ListRow
      icon={isBlocked ? 'notifications-off' : 'notifications'}
      iconColor={isBlocked ? colors.warning : colors.accent}
      title="Reminders"
      subtitle={isBlocked ? 'Notifications are off' : countText}
      onPress={() => router.navigate('/settings/reminders')}
    />
  );
}

function SyncRow(): ReactNode {
  const { title, detail, icon, color } = useSyncStatus();
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={title}
      subtitle={detail}
      onPress={() => router.navigate('/settings/sync')}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const isLockScreenEnabled = usePreferences((preferences) => preferences.isLockScreenEnabled);
  return (
    <TabScreen title="Settings">
      <DamagedFileBanner />
      <PlusCard />
      <Section title="On your cruise">
        <ListGroup>
          <RemindersRow />
          <ListRow
            icon="phone-portrait"
            title="Lock screen"
            subtitle={isLockScreenEnabled ? 'Shows your points' : 'Off'}
            onPress={() => router.navigate('/settings/lock-screen')}
          />
          <ListRow
            icon="location"
            title="Casino finder"
            subtitle="The deck on each ship"
            onPress={() => router.navigate('/casinos')}
          />
          <CatalogRow />
        </ListGroup>
      </Section>
      <Section title="Your data">
        <ListGroup>
          <SyncRow />
          <ListRow
            icon="archive"
            title="Backup and export"
            onPress={() => router.navigate('/settings/backup')}
          />
          <ListRow
            icon="trash"
            iconColor={colors.danger}
            title="Delete all data"
            titleColor={colors.danger}
            onPress={() => router.navigate('/settings/delete-data')}
          />
        </ListGroup>
      </Section>
      <Section title="About" footnote={INDEPENDENCE_NOTICE}>
        <ListGroup>
          <ListRow
            icon="information-circle"
            iconColor={colors.textSecondary}
            title="About Tidemark"
            onPress={() => router.navigate('/about')}
          />
        </ListGroup>
      </Section>
    </TabScreen>
  );
}
