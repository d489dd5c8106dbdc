import type { ReactNode } from 'react';

import { useShowToast } from '@/components/ui/Toast';
import { useServices } from '@/lib/services/services';

import { TicketAction } from './Ticket';

export function CopyCodeAction({ offerCode }: { offerCode: string }): ReactNode {
  const { errorReporter, sharing } = useServices();
  const showToast = useShowToast();

  function copyCode(): void {
    sharing
      .copyText(offerCode)
      .then(() => showToast('Copied the offer code'), errorReporter.report);
  }

  return (
    <TicketAction
      label={offerCode}
      accessibilityLabel={`Copy offer code ${offerCode}`}
      icon="copy-outline"
      onPress={copyCode}
    />
  );
}
