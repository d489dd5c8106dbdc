import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSyncEngine } from '@/lib/records/sync';
import { useServices } from '@/lib/services/services';

import { useSyncStatus } from './use-sync-status';

export function SyncScreen(): ReactNode {
  const { dialogs, errorReporter, syncStore } = useServices();
  const { syncNow } = useSyncEngine();
  const { title, detail, nextStep, lastSyncedText, issue, icon, color } = useSyncStatus();
  const isICloud = syncStore.kind === 'icloud';
  const needsDirectory = !isICloud && (issue === 'no_directory' || issue === 'access_lost');

  async function chooseDirectory(): Promise<void> {
    const isChosen = await syncStore.chooseDirectory?.().catch((error: unknown) => {
      errorReporter.report(error);
      dialogs.alert('Couldn’t use that folder', 'Choose a different folder.');
    });
    if (isChosen) await syncNow();
  }

  const footer = needsDirectory ? (
    <Button label="Choose a folder" icon="folder-open" onPress={chooseDirectory} />
  ) : (
    <>
      <Button label={issue ? 'Try again' : 'Sync now'} icon="sync" onPress={syncNow} />
      {!isICloud && (
        <Button label="Change folder" variant="plain" isCompact onPress={chooseDirectory} />
      )}
    </>
  );

  return (
    <Screen title="Sync" footer={footer}>
      <EmptyState
        isCompact
        icon={icon}
        color={color}
        title={title}
        message={issue && lastSyncedText ? `${detail}.\n${lastSyncedText}.` : detail}
      />
      {nextStep !== null && <Banner tone="warning" title="What to do" message={nextStep} />}
      <Section title="How it works">
        <ListGroup>
          <ListRow
            icon="phone-portrait"
            title="Saved on this phone first"
            subtitle="Everything works without sync or signal."
          />
          <ListRow
            icon="lock-closed"
            title={isICloud ? 'Copied to your iCloud Drive' : 'Copied to your own folder'}
            subtitle="It uploads when you’re online. Tidemark has no account and never sees it."
          />
          <ListRow
            icon="git-merge"
            title="Merged across your phones"
            subtitle="If two phones change the same thing, the later change wins."
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
