import type { ReactNode } from 'react';

import { StatStrip } from '@/components/ui/StatStrip';
import { formatNumber } from '@/lib/domain/format';
import { useRecords } from '@/lib/records/hooks';

export function useHasRecords(): boolean {
  return useRecords((records) => Object.values(records).some(({ length }) => length > 0));
}

/** What this phone holds. */
export function RecordCounts(): ReactNode {
  const { cruises, certificates, savedSailings } = useRecords((records) => records);
  return (
    <StatStrip
      stats={[
        { label: 'Cruises', value: formatNumber(cruises.length) },
        { label: 'Certificates', value: formatNumber(certificates.length) },
        { label: 'Saved sailings', value: formatNumber(savedSailings.length) },
      ]}
    />
  );
}
