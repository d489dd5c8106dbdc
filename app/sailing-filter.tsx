import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FilterSheet } from '@/components/sailings/FilterSheet';
import { usePointsSource } from '@/components/sailings/use-points-source';
import { OPTION_FILTER_KEYS } from '@/lib/domain/sailings/filter-set';
import type { PointsParams } from '@/lib/domain/sailings/points-source';

export default function SailingFilterRoute(): ReactNode {
  const { filter, ...params } = useLocalSearchParams<PointsParams & { filter?: string }>();
  const source = usePointsSource(params);
  const filterKey = OPTION_FILTER_KEYS.find((key) => key === filter);
  if (!filterKey) return <Redirect href="/sailings" />;
  return <FilterSheet filterKey={filterKey} source={source} />;
}
