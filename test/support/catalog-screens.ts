import { screen } from '@testing-library/react-native';

import { buildCruise, buildPointEntry } from './builders';
import { buildCatalogReply } from './catalog-reply';
import { renderApp, type RenderAppOptions } from './render-app';

export const PLUS = { entitlement: { plus: true, expiresAt: null } };

export const RECORDS_AT_2600 = { cruises: [buildCruise()], pointEntries: [buildPointEntry()] };

const ALASKA = { region: 'Alaska', homePort: 'Seattle, Washington', itinerary: 'Glacier Cruise' };

/** At 2,600 points Icon is locked, and Anthem is the only cabin for one guest. */
const SAILINGS = [
  {
    ...ALASKA,
    shipId: 'anthem',
    sailDate: '2026-08-03',
    offers: [null, { cabinType: 'interior', guestCount: 1 }, 'interior', 'balcony'],
  },
  {
    shipId: 'liberty',
    sailDate: '2026-08-20',
    nights: 9,
    region: 'Canada & New England',
    homePort: 'Cape Liberty, New Jersey',
    offers: [null, 'balcony', 'balcony', 'balcony'],
  },
  { ...ALASKA, shipId: 'voyager', sailDate: '2026-09-04' },
  { shipId: 'oasis', sailDate: '2026-09-13', nights: 4 },
  { shipId: 'icon', sailDate: '2026-09-19', offers: [null, null, null, 'interior'] },
];

export function renderSailings(options: RenderAppOptions = {}) {
  return renderApp({
    path: '/sailings',
    records: RECORDS_AT_2600,
    catalog: buildCatalogReply({ charts: [{ sailings: SAILINGS }] }),
    ...options,
  });
}

/**
 * The ships of the sailing rows, from the top. A virtualized list recycles its cells, so their
 * order on the screen is that of their offsets and not that of the tree.
 */
export function listShownShips() {
  const getOffset = (element) => {
    for (let node = element; node; node = node.parent) {
      if (node.props.style?.top !== undefined) return node.props.style.top;
    }
    return 0;
  };
  return screen
    .queryAllByText(/^\w+ of the Seas$/)
    .sort((a, b) => getOffset(a) - getOffset(b))
    .map((element) => element.props.children.replace(' of the Seas', ''));
}

export function getSailingRow(shipName: string) {
  return screen.getByRole('button', { name: `${shipName} of the Seas` });
}
