import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useStorage } from '@/lib/records/storage';

/** Reports a records file that was unreadable at launch. Renders nothing otherwise. */
export function DamagedFileBanner(): ReactNode {
  const { snapshotStore } = useStorage();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!snapshotStore.hasDamagedFile || isDismissed) return null;
  return (
    <Banner
      tone="warning"
      title="Check your latest entries"
      message="A saved file couldn’t be read and was set aside. If something is missing, enter it again or import a backup."
      action={{ label: 'Go to backups', onPress: () => router.navigate('/settings/backup') }}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
