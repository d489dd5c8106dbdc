import { useEffect, useState, type ReactNode } from 'react';

import { NewerVersionError } from '@/lib/records/document-file';
import { openStorage, StorageContext, type AppStorage } from '@/lib/records/storage';
import { useServices } from '@/lib/services/services';

import { FailureScreen } from './FailureScreen';

type StorageState =
  { status: 'opening' | 'newer_version' | 'unreadable' } | { status: 'open'; storage: AppStorage };

const FAILURES = {
  newer_version: {
    title: 'Update Tidemark',
    message:
      'Your cruises were saved by a newer version of Tidemark. They are untouched. Update the app to open them.',
  },
  unreadable: {
    title: 'Couldn’t open your data',
    message: 'Nothing was changed. Try again, or restart your phone if this keeps happening.',
  },
};

/** Renders `children` once the stored records are open, so that no screen sees them as empty. */
export function StorageProvider({ children }: { children: ReactNode }): ReactNode {
  const { fileStore, errorReporter } = useServices();
  const [state, setState] = useState<StorageState>({ status: 'opening' });
  const isOpening = state.status === 'opening';

  useEffect(() => {
    if (!isOpening) return;
    openStorage(fileStore).then(
      (storage) => setState({ status: 'open', storage }),
      (error: unknown) => {
        errorReporter.report(error);
        setState({ status: error instanceof NewerVersionError ? 'newer_version' : 'unreadable' });
      },
    );
  }, [isOpening, fileStore, errorReporter]);

  if (state.status === 'open') {
    return <StorageContext value={state.storage}>{children}</StorageContext>;
  }
  if (state.status === 'opening') return null;
  return (
    <FailureScreen {...FAILURES[state.status]} onRetry={() => setState({ status: 'opening' })} />
  );
}
