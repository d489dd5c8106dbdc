import { z } from 'zod';

import type { Chart, Sailing } from '@/lib/domain/catalog';
import type { Timestamp } from '@/lib/domain/dates';
import { timestampSchema } from '@/lib/domain/records';
import { createDocumentFile } from '@/lib/records/document-file';
import { removeFiles } from '@/lib/records/remove-files';
import { createTaskQueue } from '@/lib/records/task-queue';
import type { CatalogClient } from '@/lib/services/catalog-client';
import type { FileStore } from '@/lib/services/file-store';

import { decodeChartFile, encodeChartFile, getChartFileName } from './chart-file';
import { parseReply, type CatalogUpdate } from './parse-reply';
import { chartSchema, envelopeSchema } from './reply-schema';

const CHART_DIRECTORY = 'catalog/charts';

const storedCatalogSchema = envelopeSchema
  .pick({ version: true, nextChartDate: true, ships: true })
  .extend({
    fetchedAt: timestampSchema,
    charts: z.array(chartSchema.extend({ hasSailings: z.boolean() })),
  });

/** Everything about the catalog but its sailings. */
export type StoredCatalog = z.infer<typeof storedCatalogSchema>;

export interface UpdateOptions {
  now: Timestamp;
  /** Charts whose sailings stay on the device even if the server no longer serves them. */
  neededChartIds: ReadonlySet<string>;
}

export interface CatalogCache {
  /** Resolves to null before the first update. Reads no chart file. */
  load(): Promise<StoredCatalog | null>;
  /** Fetches and stores what changed. A failure or a kill leaves the old or the new catalog. */
  update(options: UpdateOptions): Promise<StoredCatalog>;
  /** Rejects for a missing or unreadable file, which the next `update` downloads again. */
  readSailings(chart: Chart): Promise<Sailing[]>;
}

function getChartPath(chart: Pick<Chart, 'id' | 'revision'>): string {
  return `${CHART_DIRECTORY}/${getChartFileName(chart)}`;
}

function isComplete(update: CatalogUpdate, intactNames: ReadonlySet<string>): boolean {
  return update.charts.every(
    (chart) => update.sailingsByChartId.has(chart.id) || intactNames.has(getChartFileName(chart)),
  );
}

export function createCatalogCache(fileStore: FileStore, client: CatalogClient): CatalogCache {
  const summaryFile = createDocumentFile(fileStore, {
    path: 'catalog/summary',
    schemaVersion: 1,
    schema: storedCatalogSchema,
  });
  const unreadableNames = new Set<string>();
  const enqueue = createTaskQueue();

  async function load(): Promise<StoredCatalog | null> {
    return (await summaryFile.load()).value;
  }

  /** A file that the summary does not name can be left from an interrupted update. */
  async function listIntactNames(heldCharts: Chart[]): Promise<Set<string>> {
    const names = await fileStore.listNames(CHART_DIRECTORY);
    const heldNames = heldCharts.map(getChartFileName);
    return new Set(heldNames.filter((name) => names.includes(name) && !unreadableNames.has(name)));
  }

  async function fetchUpdate(
    since: string | null,
    intactNames: ReadonlySet<string>,
  ): Promise<CatalogUpdate> {
    const update = await parseReply(await client.fetchCatalog(since));
    if (isComplete(update, intactNames)) return update;
    if (since !== null) return fetchUpdate(null, intactNames);
    throw new Error('Catalog reply lists a chart that is not in changedChartIds: since=null');
  }

  async function writeCharts(update: CatalogUpdate, intactNames: Set<string>): Promise<void> {
    for (const chart of update.charts) {
      const sailings = update.sailingsByChartId.get(chart.id);
      if (!sailings || intactNames.has(getChartFileName(chart))) continue;
      await fileStore.writeText(getChartPath(chart), await encodeChartFile(sailings));
      unreadableNames.delete(getChartFileName(chart));
    }
  }

  async function applyUpdate({ now, neededChartIds }: UpdateOptions): Promise<StoredCatalog> {
    const previous = await load();
    const previousCharts = previous?.charts ?? [];
    const heldCharts = previousCharts.filter((chart) => chart.hasSailings);
    const intactNames = await listIntactNames(heldCharts);
    const since = previous && intactNames.size === heldCharts.length ? previous.version : null;

    const update = await fetchUpdate(since, intactNames);
    await writeCharts(update, intactNames);

    const retiredCharts = previousCharts
      .filter((chart) => !update.charts.some(({ id }) => id === chart.id))
      .map((chart) => ({
        ...chart,
        hasSailings: neededChartIds.has(chart.id) && intactNames.has(getChartFileName(chart)),
      }));
    const servedCharts = update.charts.map((chart) => ({ ...chart, hasSailings: true }));
    const { version, nextChartDate, ships } = update;
    const charts = [...servedCharts, ...retiredCharts];
    const catalog = { version, nextChartDate, ships, fetchedAt: now, charts };
    // This write commits the update, so it follows the chart files and precedes their removal.
    await summaryFile.save(catalog);
    const usedNames = charts.filter((chart) => chart.hasSailings).map(getChartFileName);
    // The next update removes whatever a failure leaves behind here.
    await Promise.allSettled([removeFiles(fileStore, CHART_DIRECTORY, usedNames)]);
    return catalog;
  }

  return {
    load,

    update: (options) => enqueue(() => applyUpdate(options)),

    async readSailings(chart) {
      try {
        const text = await fileStore.readText(getChartPath(chart));
        if (text === null) throw new Error(`Chart file is missing: chartId=${chart.id}`);
        return decodeChartFile(chart.id, text);
      } catch (error) {
        unreadableNames.add(getChartFileName(chart));
        throw error;
      }
    },
  };
}
