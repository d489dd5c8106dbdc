import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ShipBackdrop } from '@/components/ui/ShipBackdrop';
import { Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';
import { colors, spacing } from '@/constants/theme';
import { useServices } from '@/lib/services/services';

import { INDEPENDENCE_NOTICE } from './independence-notice';
import { useOpenUrl } from './use-open-url';

export function AboutScreen(): ReactNode {
  const { config } = useServices();
  const openUrl = useOpenUrl();
  const linkIcon = <Icon name="open-outline" size={18} />;
  return (
    <Screen title="About">
      <Card isFlush>
        <ShipBackdrop shipClass={undefined} />
        <View style={styles.brand}>
          <Wordmark />
          <Text variant="detail" color={colors.textOnGradient}>
            Version {config.appVersion}
          </Text>
        </View>
      </Card>
      <ListGroup>
        <ListRow
          icon="flag"
          title="Independent"
          subtitle={`${INDEPENDENCE_NOTICE} Confirm any offer with your casino host.`}
        />
        <ListRow
          icon="create"
          title="Your own numbers"
          subtitle="Tiers come from the balances you type in. The casino’s record is the one that counts."
        />
        <ListRow
          icon="lock-closed"
          title="Private"
          subtitle="Your data stays on your phones and in your own cloud storage. Crash reports hold no balances, codes or notes."
        />
        <ListRow
          icon="heart"
          title="Play within your budget"
          subtitle="A cabin can cost less than the play that earns it. In the US, 1-800-GAMBLER gives free, confidential help."
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          title="Terms of use"
          trailing={linkIcon}
          onPress={() => openUrl(config.termsUrl)}
        />
        <ListRow
          title="Privacy policy"
          trailing={linkIcon}
          onPress={() => openUrl(config.privacyUrl)}
        />
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { padding: spacing.xl, paddingBottom: 44 },
});
