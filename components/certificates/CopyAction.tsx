import type { ReactNode } from 'react';

import { useShowToast } from '@/components/ui/Toast';
import { useServices } from '@/lib/services/services';

import { TicketAction } from './Ticket';

interface CopyActionProps {
  /** What `text` is, in lower case, such as `offer code`. */
  name: string;
  text: string;
}

export function CopyAction({ name, text }: CopyActionProps): ReactNode {
  const { errorReporter, sharing } = useServices();
  const showToast = useShowToast();

  function copyText(): void {
    sharing.copyText(text).then(() => showToast(`Copied the ${name}`), errorReporter.report);
  }

  return (
    <TicketAction
      label={text}
      accessibilityLabel={`Copy ${name} ${text}`}
      icon="copy-outline"
      onPress={copyText}
    />
  );
}
