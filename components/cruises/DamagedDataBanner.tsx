import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useStorage } from '@/lib/records/storage';

export function DamagedDataBanner(): ReactNode {
  const { hasDamagedFile } = useStorage().snapshotStore;
  const [isDismissed, setIsDismissed] = useState(false);
  if (!hasDamagedFile || isDismissed) return null;
  return (
    <Banner
      tone="warning"
      title="A saved file couldn’t be read"
      message="Tidemark kept it aside and opened what it could. Check your latest changes. If more is missing, import a backup in Settings."
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
