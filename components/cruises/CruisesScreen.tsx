import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CasinoYearCard } from '@/components/casino-year/CasinoYearCard';
import { DetachedCertificates } from '@/components/certificates/DetachedCertificates';
import { PinnedCertificates } from '@/components/certificates/PinnedCertificates';
import { DamagedFileBanner } from '@/components/settings/DamagedFileBanner';
import { IconButton } from '@/components/ui/IconButton';
import { screenStyles, TabScreen, useTabBarPadding } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/Section';
import { Wordmark } from '@/components/ui/Wordmark';
import { sizes, spacing } from '@/constants/theme';
import { groupCruises, type CruisePhase } from '@/lib/domain/cruises/cruises';
import type { Cruise } from '@/lib/domain/records';
import { useRecords } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

import { ActiveCruiseCard } from './ActiveCruiseCard';
import { CruiseCard } from './CruiseCard';
import { FirstCruisePrompt } from './FirstCruisePrompt';

type TimelineItem =
  | { type: 'header'; key: string; title: string }
  | { type: CruisePhase; key: string; cruise: Cruise }
  | { type: 'casino_year'; key: string };

function listItems(groups: Record<CruisePhase, Cruise[]>): TimelineItem[] {
  function listSection(phase: CruisePhase, title: string): TimelineItem[] {
    const cards = groups[phase].map((cruise) => ({ type: phase, key: cruise.id, cruise }));
    return cards.length > 0 ? [{ type: 'header', key: `header:${phase}`, title }, ...cards] : [];
  }
  return [
    ...listSection('active', 'Active'),
    ...listSection('upcoming', 'Upcoming'),
    { type: 'casino_year', key: 'casino_year' },
    ...listSection('past', 'Past'),
  ];
}

function renderItem({ item }: { item: TimelineItem }): ReactElement {
  return (
    <View style={item.type === 'header' ? styles.header : styles.item}>
      {item.type === 'header' && <SectionHeader title={item.title} />}
      {item.type === 'casino_year' && <CasinoYearCard />}
      {item.type === 'active' && <ActiveCruiseCard key={item.key} cruise={item.cruise} />}
      {(item.type === 'upcoming' || item.type === 'past') && <CruiseCard cruise={item.cruise} />}
    </View>
  );
}

export function CruisesScreen(): ReactNode {
  const cruises = useRecords((records) => records.cruises);
  const today = useToday();
  const paddingBottom = useTabBarPadding();

  const actions = (
    <>
      <IconButton
        icon="notifications-outline"
        label="Reminders"
        variant="raised"
        onPress={() => router.navigate('/reminders')}
      />
      <IconButton
        icon="add"
        label="Add cruise"
        variant="primary"
        onPress={() => router.navigate('/cruise-form')}
      />
    </>
  );
  const pinned = (
    <>
      <DamagedFileBanner />
      <PinnedCertificates />
    </>
  );

  if (cruises.length === 0) {
    return (
      <TabScreen title={<Wordmark />} actions={actions}>
        {pinned}
        <FirstCruisePrompt />
        <DetachedCertificates />
      </TabScreen>
    );
  }
  return (
    <View style={screenStyles.frame}>
      <TabHeader title={<Wordmark />} actions={actions} />
      <FlashList
        data={listItems(groupCruises(cruises, today))}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={pinned}
        ListHeaderComponentStyle={styles.pinned}
        ListFooterComponent={DetachedCertificates}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: spacing.md, paddingVertical: spacing.xs },
  header: { paddingTop: spacing.md, paddingBottom: 10 },
  item: { paddingBottom: spacing.md },
});
