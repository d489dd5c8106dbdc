import { useState, type ReactNode } from 'react';

import { CruiseRoute } from '@/components/cruises/CruiseRoute';
import { OfferCodeConfirmed } from '@/components/offer-codes/OfferCodeConfirmed';
import { OfferCodeEntry } from '@/components/offer-codes/OfferCodeEntry';

export default function ScanRoute(): ReactNode {
  const [isConfirmed, setIsConfirmed] = useState(false);
  return (
    <CruiseRoute>
      {(cruise) =>
        isConfirmed ? (
          <OfferCodeConfirmed cruise={cruise} />
        ) : (
          <OfferCodeEntry cruise={cruise} onConfirmed={() => setIsConfirmed(true)} />
        )
      }
    </CruiseRoute>
  );
}
