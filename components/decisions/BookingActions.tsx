import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useOpenCertificates } from '@/components/certificates/use-certificates';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import { formatCabinOffer } from '@/lib/domain/cabins';
import type { Sailing } from '@/lib/domain/catalog';
import { listBookingOptions } from '@/lib/domain/decisions/booking';

/** One row for each open certificate that can book `sailing`. */
export function BookingActions({ sailing }: { sailing: Sailing }): ReactNode {
  const options = listBookingOptions(sailing, useOpenCertificates());
  if (options.length === 0) return null;
  return (
    <ListGroup>
      {options.map(({ certificate, offer }) => (
        <ListRow
          key={certificate.id}
          icon="ticket"
          iconColor={colors.success}
          title="Book it"
          subtitle={`${formatCabinOffer(offer)}, with ${certificate.offerCode === '' ? 'your certificate' : `certificate ${certificate.offerCode}`}`}
          onPress={() =>
            router.navigate({
              pathname: '/book',
              params: { sailingId: sailing.id, certificateId: certificate.id },
            })
          }
        />
      ))}
    </ListGroup>
  );
}
