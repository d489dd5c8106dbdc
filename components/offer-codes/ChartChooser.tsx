import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCruiseSummary } from '@/components/cruises/use-cruise-summary';
import { PreviewBadge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSaveAndClose } from '@/components/ui/use-save-and-close';
import { colors, spacing } from '@/constants/theme';
import { useCatalog, useCatalogStatus } from '@/lib/catalog/hooks';
import { groupChartsByMonth, setCruiseChart } from '@/lib/domain/certificates/offer-code-changes';
import { getDefaultChartId } from '@/lib/domain/cruises/cruise-chart';
import { formatMonth } from '@/lib/domain/dates';
import type { Cruise } from '@/lib/domain/records';

import { useChangeCruiseChart } from './use-change-cruise-chart';

const SERIES_DESCRIPTIONS: Record<string, string> = {
  A: 'Usually up to 5 nights',
  C: 'Usually 6+ nights',
};

interface ChartOptionProps {
  title: string;
  subtitle: string | undefined;
  isPreview?: boolean;
  isSelected: boolean;
  onPress(): void;
}

function ChartOption({ isPreview, isSelected, onPress, ...text }: ChartOptionProps): ReactNode {
  const trailing = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? colors.accent : colors.textMuted}
    />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <ListRow {...text} value={isPreview && <PreviewBadge />} trailing={trailing} />
    </Touchable>
  );
}

function NoChartsBanner(): ReactNode {
  const { isRefreshing, refresh } = useCatalogStatus();
  if (isRefreshing) return <Banner icon="cloud-download" title="Getting the reward charts…" />;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title="No charts on this phone yet"
      message="Connect to the internet to get them. Scanning your offer code sets the chart offline too."
      action={{ label: 'Try again', onPress: refresh }}
    />
  );
}

export function ChartChooser({ cruise }: { cruise: Cruise }): ReactNode {
  const { chart, shipName } = useCruiseSummary(cruise);
  const groups = groupChartsByMonth(useCatalog().charts);
  const changeChart = useChangeCruiseChart(cruise);
  const saveAndClose = useSaveAndClose();
  const isChosenChartHeld = chart?.id === cruise.chartId;

  function chooseChart(chartId: string | null): Promise<void> {
    return saveAndClose(
      async () => chartId === cruise.chartId || changeChart(setCruiseChart(cruise, chartId)),
    );
  }

  return (
    <Screen title="Choose chart" subtitle={shipName} isModal>
      <Text color={colors.textSecondary} style={styles.introduction}>
        Pick the chart that your offer code or the casino’s flyer starts with.
      </Text>
      <View role="radiogroup" aria-label="Reward chart" style={styles.options}>
        <ListGroup>
          <ChartOption
            title="Automatic"
            subtitle={`${getDefaultChartId(cruise)}, from your cruise dates`}
            isSelected={cruise.chartId === null}
            onPress={() => chooseChart(null)}
          />
          {cruise.chartId !== null && !isChosenChartHeld && (
            <ChartOption
              title={cruise.chartId}
              subtitle="Not on this phone"
              isSelected
              onPress={() => chooseChart(cruise.chartId)}
            />
          )}
        </ListGroup>
        {groups.map(([month, charts]) => (
          <Section key={month} title={formatMonth(month)}>
            <ListGroup>
              {charts.map(({ id, series, isFinal }) => (
                <ChartOption
                  key={id}
                  title={id}
                  subtitle={SERIES_DESCRIPTIONS[series]}
                  isPreview={!isFinal}
                  isSelected={id === cruise.chartId}
                  onPress={() => chooseChart(id)}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
      </View>
      {groups.length === 0 && <NoChartsBanner />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs },
  options: { gap: spacing.lg },
});
