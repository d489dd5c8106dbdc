import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useCatalog } from '@/lib/catalog/hooks';
import { formatNextChartDate, getNextChartDate } from '@/lib/domain/next-chart-date';
import { useToday } from '@/lib/services/time';

const SUBTITLES = {
  announced: 'Next reward chart',
  estimated: 'Next reward chart, estimated',
  overdue: 'Next reward chart',
} as const;

export function NextChartCard(): ReactNode {
  const nextChartDate = getNextChartDate(useCatalog(), useToday());
  return (
    <ListGroup>
      <ListRow
        icon="calendar"
        title={nextChartDate ? formatNextChartDate(nextChartDate) : 'Next reward chart'}
        subtitle={
          nextChartDate ? SUBTITLES[nextChartDate.kind] : 'Connect to the internet to see its date'
        }
      />
    </ListGroup>
  );
}
