import type { Ship } from './catalog';
import { compareNames } from './compare';
import { groupBy } from './group-by';

export interface CasinoShip extends Ship {
  /** A second or non-smoking casino, or null. */
  casinoNote: string | null;
  isLocationApproximate: boolean;
}

export interface ShipClassGroup {
  shipClass: string;
  ships: CasinoShip[];
}

/**
 * The bundled ships, then those that only the catalog lists. The catalog's deck and location are
 * the newer ones; where they differ, the bundled note and certainty no longer apply.
 */
export function listCasinoShips(
  bundledShips: readonly CasinoShip[],
  catalogShips: readonly Ship[],
): CasinoShip[] {
  const shipById = new Map(bundledShips.map((ship) => [ship.id, ship]));
  for (const ship of catalogShips) {
    const bundled = shipById.get(ship.id);
    const isUnchanged =
      bundled?.casinoDeck === ship.casinoDeck && bundled.casinoLocation === ship.casinoLocation;
    if (!isUnchanged)
      shipById.set(ship.id, { ...ship, casinoNote: null, isLocationApproximate: true });
  }
  return [...shipById.values()];
}

/** `Deck 4` */
export function formatDeck({ casinoDeck }: Ship): string {
  return casinoDeck === null ? 'Deck not known' : `Deck ${casinoDeck}`;
}

/** `Midship` or `Midship (approximate)` */
export function formatLocation({ casinoLocation, isLocationApproximate }: CasinoShip): string {
  if (casinoLocation === '') return 'Check the deck plan on board';
  return isLocationApproximate ? `${casinoLocation} (approximate)` : casinoLocation;
}

/** Keeps the ships whose name, class or note contains every word of `query`, ignoring case. */
export function searchShips(ships: readonly CasinoShip[], query: string): CasinoShip[] {
  const words = query.toLowerCase().split(/\s+/);
  return ships.filter((ship) => {
    const text = `${ship.name} ${ship.class} class ${ship.casinoNote ?? ''}`.toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

/** Classes keep the order of `ships`; within a class, ships are in alphabetical order. */
export function groupByClass(ships: readonly CasinoShip[]): ShipClassGroup[] {
  return [...groupBy(ships, (ship) => ship.class)].map(([shipClass, classShips]) => ({
    shipClass,
    ships: classShips.sort((a, b) => compareNames(a.name, b.name)),
  }));
}
