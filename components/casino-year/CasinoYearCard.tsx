import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatCasinoYear } from '@/lib/domain/decisions/casino-year';
import { formatCount } from '@/lib/domain/format';

import { useCasinoYears } from './use-casino-years';

export function CasinoYearCard(): ReactNode {
  const [{ startYear, points, status }] = useCasinoYears();
  return (
    <Section title="Casino year" detail={formatCasinoYear(startYear)}>
      <ListGroup>
        <ListRow
          icon="calendar"
          title={`${formatCount(points, 'point')} this year`}
          subtitle={status ? `Estimated status: ${status.name}` : 'Estimated from your logs'}
          onPress={() => router.navigate('/casino-year')}
        />
      </ListGroup>
    </Section>
  );
}
