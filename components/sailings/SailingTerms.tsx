import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import type { Sailing } from '@/lib/domain/catalog';

import { NoteLine } from './NoteLine';

export function SailingTerms({ sailing }: { sailing: Sailing }): ReactNode {
  const hasGuarantee = sailing.offers.some((offer) => offer?.isGuarantee);
  return (
    <Section title="Good to know">
      <Card>
        <NoteLine icon="receipt-outline" text="Taxes and fees are extra for every guest." />
        <NoteLine
          icon="people-outline"
          text="A guest that the certificate doesn’t cover pays a cruise fare."
        />
        {hasGuarantee && (
          <NoteLine
            icon="key-outline"
            text="With a guarantee you get that cabin type or better, and the cruise line picks the cabin."
          />
        )}
      </Card>
    </Section>
  );
}
