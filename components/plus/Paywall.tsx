import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useOpenUrl } from '@/components/settings/use-open-url';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { closeScreen } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/components/ui/Toast';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors, spacing } from '@/constants/theme';
import { FREE_SAVE_LIMIT } from '@/lib/domain/sailings/saved';
import { useIsPlus } from '@/lib/records/entitlement';
import { useServices } from '@/lib/services/services';

import { PlusCard } from './PlusCard';
import { PlusIllustration } from './PlusIllustration';
import { PlusOffer } from './PlusOffer';
import { STORE_NAME } from './store-name';
import { usePurchase, type PurchaseNotice } from './use-purchase';

/** On a shorter window the price and the benefits need the illustration's space. */
const MIN_ILLUSTRATED_HEIGHT = 780;

const PITCHES = {
  save: {
    title: 'Save them all',
    message: `The free app keeps ${FREE_SAVE_LIMIT} saved sailings. Plus keeps as many as you like.`,
  },
  share: {
    title: 'Share your search',
    message: 'Send a link that opens with your filters for anyone who has Plus.',
  },
  link: {
    title: 'Open this link',
    message: 'Shared links need Plus. This one opens as soon as you subscribe.',
  },
  general: {
    title: 'Plan together',
    message: 'Plus adds two things. Points, certificates, reminders and every filter stay free.',
  },
};

export type PaywallReason = keyof typeof PITCHES;

const NOTICES: Record<PurchaseNotice, ComponentProps<typeof Banner>> = {
  unreachable: {
    tone: 'warning',
    icon: 'cloud-offline',
    title: `Can’t reach ${STORE_NAME}`,
    message: 'Try again when you have a connection.',
  },
  failed: {
    tone: 'danger',
    title: 'The purchase didn’t finish',
    message: 'Try again. If you were charged, tap Restore.',
  },
  pending: {
    icon: 'time',
    title: 'Waiting for your payment',
    message: 'Plus turns on by itself once it’s approved.',
  },
  nothing_to_restore: {
    title: 'No subscription found',
    message: `Sign in to ${STORE_NAME} with the account that bought Plus.`,
  },
};

function Offer({ reason }: { reason: PaywallReason }): ReactNode {
  const { config } = useServices();
  const openUrl = useOpenUrl();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { price, isLoadingPrice, notice, isBusy, retryPrice, subscribe, restore } = usePurchase();

  const banner = notice && <Banner {...NOTICES[notice]} />;
  const links = (
    <Row isWrapping gap={0} style={styles.links}>
      <Button label="Restore" variant="plain" isCompact isDisabled={isBusy} onPress={restore} />
      <Button label="Terms" variant="plain" isCompact onPress={() => openUrl(config.termsUrl)} />
      <Button
        label="Privacy"
        variant="plain"
        isCompact
        onPress={() => openUrl(config.privacyUrl)}
      />
    </Row>
  );
  // Large text leaves the footer room for its button alone.
  const footer = (
    <>
      {!isLargeText && banner}
      {price === undefined && !isLoadingPrice ? (
        <Button label="Try again" icon="refresh" onPress={retryPrice} />
      ) : (
        <Button
          label={price ? `Subscribe for ${price} a year` : 'Subscribe'}
          isDisabled={isLoadingPrice || isBusy || notice === 'pending'}
          onPress={subscribe}
        />
      )}
      {!isLargeText && links}
    </>
  );

  // The key resets the scroll position, so that a notice above the pitch is in view.
  return (
    <Screen key={isLargeText ? notice : null} title="Tidemark Plus" isModal footer={footer}>
      {isLargeText && banner}
      <View style={styles.pitch}>
        {height >= MIN_ILLUSTRATED_HEIGHT && !notice && !isLargeText && <PlusIllustration />}
        <Text role="heading" variant="title" isCentered>
          {PITCHES[reason].title}
        </Text>
        <Text color={colors.textSecondary} isCentered>
          {PITCHES[reason].message}
        </Text>
      </View>
      <PlusOffer price={price} isLoadingPrice={isLoadingPrice} />
      <Text variant="caption" color={colors.textMuted} isCentered>
        Billed through {STORE_NAME}. It renews each year unless you cancel there at least 24 hours
        before the year ends. If it ends, your saved sailings stay.
      </Text>
      {isLargeText && links}
    </Screen>
  );
}

/** Closes itself when Plus turns on. A subscriber who opens it sees the status instead. */
export function Paywall({ reason }: { reason: PaywallReason }): ReactNode {
  const isPlus = useIsPlus();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const [wasPlusOnOpen] = useState(isPlus);
  const hasJustSubscribed = isPlus && !wasPlusOnOpen;

  const finishPurchase = useEffectEvent(() => {
    if (isFocused) closeScreen();
    showToast('Plus is active');
  });
  useEffect(() => {
    if (hasJustSubscribed) finishPurchase();
  }, [hasJustSubscribed]);

  if (!isPlus || hasJustSubscribed) return <Offer reason={reason} />;
  return (
    <Screen title="Tidemark Plus" isModal footer={<Button label="Done" onPress={closeScreen} />}>
      <EmptyState
        isCompact
        icon="star"
        color={colors.warning}
        title="You have Plus"
        message="Save as many sailings as you like, and send and open shared links."
      />
      <PlusCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  links: { justifyContent: 'space-evenly', marginVertical: -spacing.xs },
});
