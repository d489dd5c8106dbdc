import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { CsvTable } from '@/lib/domain/csv-export';
import { pickBackup, type BackupReadResult } from '@/lib/records/pick-backup';
import { useServices } from '@/lib/services/services';

import { ImportSummary } from './ImportSummary';
import { RecordCounts, useHasRecords } from './RecordCounts';
import { StatusHero } from './StatusHero';
import { useExport } from './use-export';

const CSV_ROWS: { table: CsvTable; title: string; icon: IconName }[] = [
  { table: 'cruises', title: 'Cruises', icon: 'boat' },
  { table: 'points', title: 'Points history', icon: 'trending-up' },
  { table: 'certificates', title: 'Certificates', icon: 'ticket' },
];

export function BackupScreen(): ReactNode {
  const { sharing } = useServices();
  const { exportBackup, exportCsv } = useExport();
  const hasRecords = useHasRecords();
  const [picked, setPicked] = useState<BackupReadResult | null>(null);

  if (picked && 'backup' in picked) {
    return <ImportSummary backup={picked.backup} onClose={() => setPicked(null)} />;
  }

  const footer = (
    <>
      {picked && (
        <Banner tone="danger" title="Nothing was imported" message={picked.errorMessage} />
      )}
      {hasRecords && <Button label="Export a backup" icon="share-outline" onPress={exportBackup} />}
      <Button
        label="Import a backup"
        icon="download-outline"
        variant={hasRecords ? 'secondary' : 'primary'}
        onPress={() => pickBackup(sharing).then(setPicked)}
      />
    </>
  );

  return (
    <Screen title="Backup and export" footer={footer}>
      <StatusHero
        icon="archive"
        title={hasRecords ? 'Everything in one file' : 'Nothing to back up yet'}
        message={
          hasRecords
            ? 'Keep a copy somewhere private, or move between iPhone and Android.'
            : 'Coming from another phone? Export a backup there, then import it here.'
        }
      />
      <Card>
        <RecordCounts />
      </Card>
      {hasRecords && (
        <Section title="Spreadsheets" footnote="CSV files for Excel, Numbers or Google Sheets.">
          <ListGroup>
            {CSV_ROWS.map(({ table, ...row }) => (
              <ListRow
                key={table}
                {...row}
                trailing={<Icon name="share-outline" />}
                onPress={() => void exportCsv(table)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </Screen>
  );
}
