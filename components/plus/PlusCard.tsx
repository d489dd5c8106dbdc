import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { formatDate, toCalendarDate } from '@/lib/domain/dates';
import { usePreferences } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';
import { useNow } from '@/lib/services/time';

import { PLUS_OUTLINE, PlusGlow } from './PlusGlow';
import { STORE_NAME } from './store-name';

const PLUS_ICON = { icon: 'star', iconColor: colors.warning } as const;

function ActiveRows({ expiresAt }: { expiresAt: number | null }): ReactNode {
  const { billing, dialogs } = useServices();
  const now = useNow();

  function openManagement(): void {
    billing.openManagement().catch(() => {
      dialogs.alert('Couldn’t open the store', `Look under Subscriptions in ${STORE_NAME}.`);
    });
  }

  // A past date means a grace period, or a renewal that this phone has not heard of yet.
  const subtitle =
    expiresAt !== null && expiresAt > now
      ? `Paid through ${formatDate(toCalendarDate(expiresAt))}`
      : 'Unlimited saves and shared links';
  return (
    <>
      <ListRow {...PLUS_ICON} title="Plus is active" subtitle={subtitle} />
      <Divider />
      <ListRow
        title="Manage subscription"
        trailing={<Icon name="open-outline" size={18} />}
        onPress={openManagement}
      />
    </>
  );
}

/** The subscription's status: free, active or ended. */
export function PlusCard(): ReactNode {
  const { plus, expiresAt } = usePreferences(({ entitlement }) => entitlement);
  const hasHadPlus = usePreferences((preferences) => preferences.hasHadPlus);
  return (
    <Card isFlush style={PLUS_OUTLINE}>
      <PlusGlow />
      {plus ? (
        <ActiveRows expiresAt={expiresAt} />
      ) : (
        <ListRow
          {...PLUS_ICON}
          title={hasHadPlus ? 'Plus has ended' : 'Get Tidemark Plus'}
          subtitle={
            hasHadPlus
              ? 'Your saved sailings stay. Renew to save more.'
              : 'Unlimited saves and shared links'
          }
          onPress={() => router.navigate('/paywall')}
        />
      )}
    </Card>
  );
}
