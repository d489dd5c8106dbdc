import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';

export type ScanNotice =
  | { kind: 'chart_set'; chartId: string }
  /** `typedText` is null when the camera read the code. */
  | { kind: 'unrecognized'; typedText: string | null };

const UNRECOGNIZED_TITLE = 'Code not recognized – enter manually';

interface ScanNoticeBannerProps {
  notice: ScanNotice;
  cruiseId: string;
}

export function ScanNoticeBanner({ notice, cruiseId }: ScanNoticeBannerProps): ReactNode {
  if (notice.kind === 'chart_set') {
    return (
      <Banner
        tone="success"
        title={`Chart ${notice.chartId} is set`}
        message="To confirm your tier, enter the full code on your certificate."
      />
    );
  }
  if (notice.typedText === null) return <Banner tone="warning" title={UNRECOGNIZED_TITLE} />;

  const params = { cruiseId, offerCode: notice.typedText };
  return (
    <Banner
      tone="warning"
      title={UNRECOGNIZED_TITLE}
      message="Check it for a typo. A code from another kind of offer confirms no tier, but a certificate can hold it."
      action={{
        label: 'Save it on a certificate',
        onPress: () => router.replace({ pathname: '/certificate-form', params }),
      }}
    />
  );
}
