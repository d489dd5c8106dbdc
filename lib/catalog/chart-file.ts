import type { Chart, Offer, Sailing } from '@/lib/domain/catalog';
import { getSailingId } from '@/lib/domain/sailings/sailing-id';

import { visitInSlices } from './slices';

const SCHEMA_VERSION = 1;

type SailingTuple = [
  shipId: string,
  shipClass: string,
  region: string,
  homePort: string,
  sailDate: string,
  nights: number,
  itinerary: string,
  offerListIndex: number,
];

/** A chart has few distinct offers, and many sailings share one list of them. */
interface ChartFile {
  schemaVersion: number;
  offers: (Offer | null)[];
  /** Indexes into `offers`, parallel to the chart's tiers. */
  offerLists: number[][];
  /** Ascending by sail date. */
  sailings: SailingTuple[];
}

/** The name includes the revision, so an update never writes over a file that is in use. */
export function getChartFileName(chart: Pick<Chart, 'id' | 'revision'>): string {
  return `${chart.id}.${chart.revision}.json`;
}

/** Collects distinct values. `add` returns the index of `value` in `values`. */
function createValueTable<T>(getKey: (value: T) => string): { values: T[]; add(value: T): number } {
  const values: T[] = [];
  const indexes = new Map<string, number>();
  return {
    values,
    add(value) {
      const key = getKey(value);
      let index = indexes.get(key);
      if (index === undefined) {
        index = values.push(value) - 1;
        indexes.set(key, index);
      }
      return index;
    },
  };
}

function getOfferKey(offer: Offer | null): string {
  return offer ? Object.values(offer).join() : '';
}

export async function encodeChartFile(sailings: readonly Sailing[]): Promise<string> {
  const offers = createValueTable(getOfferKey);
  const offerLists = createValueTable((indexes: number[]) => indexes.join());
  const tuplesByDate = new Map<string, SailingTuple[]>();
  await visitInSlices(sailings, (sailing) => {
    const { shipId, shipClass, region, homePort, sailDate, nights, itinerary } = sailing;
    const listIndex = offerLists.add(sailing.offers.map(offers.add));
    const tuples = tuplesByDate.get(sailDate) ?? [];
    tuples.push([shipId, shipClass, region, homePort, sailDate, nights, itinerary, listIndex]);
    tuplesByDate.set(sailDate, tuples);
  });
  const file: ChartFile = {
    schemaVersion: SCHEMA_VERSION,
    offers: offers.values,
    offerLists: offerLists.values,
    sailings: [...tuplesByDate.keys()].sort().flatMap((date) => tuplesByDate.get(date) ?? []),
  };
  return JSON.stringify(file);
}

/**
 * Returns the sailings ascending by sail date, and throws for a truncated file or another
 * `schemaVersion`. The content was validated before it was written and is not validated again.
 */
export function decodeChartFile(chartId: string, text: string): Sailing[] {
  const file = JSON.parse(text) as ChartFile;
  if (file.schemaVersion !== SCHEMA_VERSION) {
    throw new Error(`Chart file is unsupported: schemaVersion=${file.schemaVersion}`);
  }
  const getOffer = (index: number): Offer | null => file.offers[index] ?? null;
  const offerLists = file.offerLists.map((indexes) => indexes.map(getOffer));
  // Array destructuring runs the iterator protocol, which is slow in an interpreter.
  return file.sailings.map((tuple) => ({
    id: getSailingId(chartId, tuple[0], tuple[4]),
    chartId,
    shipId: tuple[0],
    shipClass: tuple[1],
    region: tuple[2],
    homePort: tuple[3],
    sailDate: tuple[4],
    nights: tuple[5],
    itinerary: tuple[6],
    offers: offerLists[tuple[7]] ?? [],
  }));
}
