import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { useCatalogStatus, type CatalogStatus } from '@/lib/catalog/hooks';
import { formatDateTime } from '@/lib/domain/dates';

function formatStatus({ fetchedAt, isRefreshing, hasFailed }: CatalogStatus): string {
  if (isRefreshing) return 'Checking for new charts…';
  if (fetchedAt === null) return 'Not downloaded yet. Connect, then tap to retry.';
  const time = formatDateTime(fetchedAt);
  return hasFailed ? `Couldn’t connect. Using the copy from ${time}.` : `Updated ${time}`;
}

export function CatalogRow(): ReactNode {
  const status = useCatalogStatus();
  return (
    <ListRow
      icon="compass"
      iconColor={status.hasFailed ? colors.warning : colors.accent}
      title="Refresh sailings"
      subtitle={formatStatus(status)}
      trailing={
        status.isRefreshing ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="refresh" color={colors.accent} />
        )
      }
      onPress={() => void status.refresh()}
    />
  );
}
