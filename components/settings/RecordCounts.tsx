import type { ReactNode } from 'react';

import { StatStrip, type Stat } from '@/components/ui/StatStrip';
import { formatNumber } from '@/lib/domain/format';
import { useRecords } from '@/lib/records/hooks';

export function useHasRecords(): boolean {
  return useRecords((records) => Object.values(records).some(({ length }) => length > 0));
}

function toStat(count: number, singular: string): Stat {
  return { label: count === 1 ? singular : `${singular}s`, value: formatNumber(count) };
}

/** What this phone holds. */
export function RecordCounts(): ReactNode {
  const { cruises, certificates, savedSailings } = useRecords((records) => records);
  return (
    <StatStrip
      stats={[
        toStat(cruises.length, 'Cruise'),
        toStat(certificates.length, 'Certificate'),
        toStat(savedSailings.length, 'Saved sailing'),
      ]}
    />
  );
}
