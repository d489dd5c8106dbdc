import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';
import type { CsvTable } from '@/lib/domain/csv-export';
import { pickBackup, type BackupReadResult } from '@/lib/records/pick-backup';
import { useServices } from '@/lib/services/services';

import { ImportSummary } from './ImportSummary';
import { RecordCounts, useHasRecords } from './RecordCounts';
import { useExport } from './use-export';

const CSV_ROWS: { table: CsvTable; title: string; icon: IconName }[] = [
  { table: 'cruises', title: 'Cruises', icon: 'boat' },
  { table: 'points', title: 'Points history', icon: 'trending-up' },
  { table: 'certificates', title: 'Certificates', icon: 'ticket' },
];

const INTRODUCTIONS = {
  export: {
    title: 'Everything in one file',
    message: 'Keep a copy somewhere private, or move between iPhone and Android.',
  },
  empty: {
    title: 'Nothing to back up yet',
    message: 'Coming from another phone? Export a backup there, then import it here.',
  },
};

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
      {hasRecords && <Button label="Export a backup" icon="share-outline" onPress={exportBackup} />}
      <Button
        label="Import a backup"
        icon="download-outline"
        variant={hasRecords ? 'secondary' : 'primary'}
        onPress={() => pickBackup(sharing).then(setPicked)}
      />
    </>
  );

  const status = picked
    ? {
        icon: 'warning' as const,
        color: colors.danger,
        title: 'Nothing was imported',
        message: picked.errorMessage,
      }
    : { icon: 'archive' as const, ...INTRODUCTIONS[hasRecords ? 'export' : 'empty'] };

  // The key resets the scroll position, so that an error is in view.
  return (
    <Screen key={status.title} title="Backup and export" footer={footer}>
      <EmptyState {...status} isCompact={hasRecords} />
      {hasRecords && (
        <Card>
          <RecordCounts />
        </Card>
      )}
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
