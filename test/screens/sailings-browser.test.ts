import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildCertificate, buildCruise, buildTiers } from '@/test/support/builders';
import { buildCatalogReply } from '@/test/support/catalog-reply';
import {
  getSailingRow,
  listShownShips,
  RECORDS_AT_2600,
  renderSailings,
} from '@/test/support/catalog-screens';
import { flushUpdates, press, typeText } from '@/test/support/render-app';

const DEFAULT_WINDOW = Dimensions.get('window');

function setWindowHeight(height: number) {
  act(() => Dimensions.set({ window: { ...DEFAULT_WINDOW, height } }));
}

afterEach(() => setWindowHeight(DEFAULT_WINDOW.height));

async function selectOptions(filterName: string, ...optionNames: RegExp[]) {
  await press(filterName);
  for (const name of optionNames) await press(name, 'checkbox');
  await press(/^(Show \d+ sailings?|No sailings)$/);
}

describe('filters', () => {
  test('acceptance 9: results match both the region and the month', async () => {
    await renderSailings();

    await selectOptions('Region', /^Alaska/);
    await selectOptions('Month', /^September 2026/);

    expect(listShownShips()).toEqual(['Voyager']);
  });

  test('an option counts the sailings that the other filters leave', async () => {
    await renderSailings();
    await selectOptions('Month', /^August 2026/);

    await press('Region');

    expect(screen.getByRole('checkbox', { name: 'Alaska, 1 sailing' })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Caribbean, 0 sailings' })).toBeOnTheScreen();
  });

  test('a region chosen under its port sets both filters', async () => {
    await renderSailings();
    await press('Region');
    await press('By port', 'radio');
    await press('Alaska, from Seattle, Washington, 2 sailings', 'checkbox');

    await press('Show 2 sailings');

    expect(screen.getByRole('button', { name: 'Region: Alaska' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Home port: Seattle' })).toBeOnTheScreen();
  });

  test('one tap clears one filter', async () => {
    await renderSailings();
    await press('Covers 2 guests');
    await selectOptions('Length', /^4 nights/);

    await press('Clear Length');

    expect(listShownShips()).toEqual(['Liberty', 'Voyager', 'Oasis']);
  });

  test('one tap clears every filter and the search', async () => {
    await renderSailings();
    await press('Covers 2 guests');
    await typeText('Search sailings', 'GLACIER');
    expect(listShownShips()).toEqual(['Voyager']);

    await press('Clear all');

    expect(listShownShips()).toEqual(['Anthem', 'Liberty', 'Voyager', 'Oasis']);
  });

  test('an empty result names the filter to loosen', async () => {
    await renderSailings();
    await selectOptions('Region', /^Alaska/);
    await selectOptions('Cabin', /^Balcony/);
    expect(screen.getByText('Without Balcony you would see 2 sailings.')).toBeOnTheScreen();

    await press('Clear the Cabin filter');

    expect(listShownShips()).toEqual(['Anthem', 'Voyager']);
  });

  test('a search that only other tiers satisfy offers their sailings', async () => {
    await renderSailings();
    await typeText('Search sailings', 'icon');
    expect(screen.getByText('1 sailing matches at other tiers.')).toBeOnTheScreen();

    await press('Show other tiers');

    expect(listShownShips()).toEqual(['Icon']);
  });

  test('a filter with no options says so', async () => {
    const sailings = [{ offers: [null, null, 'balcony', null] }];
    await renderSailings({ catalog: buildCatalogReply({ charts: [{ sailings }] }) });

    await press('Region');

    expect(screen.getByRole('heading', { name: 'Nothing to filter' })).toBeOnTheScreen();
  });

  test('a short window opens the search field from a button', async () => {
    await renderSailings();
    setWindowHeight(568);
    expect(screen.queryByLabelText('Search sailings')).toBeNull();

    await press('Search');
    await typeText('Search sailings', 'oasis');

    expect(listShownShips()).toEqual(['Oasis']);
  });

  test('an unknown class and region are not named as one', async () => {
    const sailings = [{ shipClass: 'Other', region: 'Other' }];
    await renderSailings({ catalog: buildCatalogReply({ charts: [{ sailings }] }) });
    expect(getSailingRow('Oasis')).not.toHaveTextContent(/Other/);

    await press('Class');

    expect(screen.getByRole('checkbox', { name: 'Other ships, 1 sailing' })).toBeOnTheScreen();
  });
});

describe('list', () => {
  test('a sort other than date drops the month groups', async () => {
    await renderSailings();
    expect(screen.getByRole('heading', { name: 'August 2026' })).toBeOnTheScreen();

    await press('Sort: Soonest');
    await press('Closest upgrade', 'radio');

    expect(listShownShips()).toEqual(['Voyager', 'Oasis', 'Anthem', 'Liberty']);
    expect(screen.queryByRole('heading', { name: 'August 2026' })).toBeNull();
  });

  test('the switch adds locked sailings with the points they need', async () => {
    await renderSailings();

    fireEvent(screen.getByLabelText('Show locked sailings'), 'valueChange', true);
    await flushUpdates();

    expect(getSailingRow('Icon')).toHaveTextContent(/\+3,900 pts → Interior/);
  });

  test('a row names a passed tier that has a better cabin', async () => {
    const sailings = [{ offers: ['balcony', 'interior', null, null] }];
    await renderSailings({ catalog: buildCatalogReply({ charts: [{ sailings }] }) });

    expect(getSailingRow('Oasis')).toHaveTextContent(/Balcony at the 800 tier – ask your host/);
  });

  test('a tier without a list says so, and offers the other tiers', async () => {
    const tiers = buildTiers().map((tier) => ({ ...tier, hasFlyer: tier.id !== '05' }));
    const sailings = [{ offers: [null, null, 'balcony', null] }];
    await renderSailings({ catalog: buildCatalogReply({ charts: [{ tiers, sailings }] }) });
    expect(screen.getByRole('heading', { name: 'List not available yet' })).toBeOnTheScreen();

    await press('Show other tiers');

    expect(getSailingRow('Oasis')).toHaveTextContent(/Balcony from 4,000 pts/);
  });

  test('a sailing that overlaps a cruise gets a badge and stays listed', async () => {
    const nextCruise = buildCruise({
      id: 'next',
      sailDate: '2026-08-05',
      disembarkDate: '2026-08-09',
    });
    await renderSailings({
      records: { ...RECORDS_AT_2600, cruises: [buildCruise(), nextCruise] },
    });

    expect(getSailingRow('Anthem')).toHaveTextContent(/Overlaps your cruise/);
  });
});

describe('whose points', () => {
  test('with no cruise each sailing shows its lowest tier', async () => {
    await renderSailings({ records: {} });

    expect(getSailingRow('Oasis')).toHaveTextContent(/Interior from 800 pts/);
  });

  test('a certificate of an ended cruise shows cabins without upgrade lines', async () => {
    await renderSailings({
      now: '2026-07-20T12:00',
      records: { ...RECORDS_AT_2600, certificates: [buildCertificate()] },
    });

    expect(getSailingRow('Oasis')).toHaveTextContent(/Ocean View/);
    expect(getSailingRow('Oasis')).not.toHaveTextContent(/pts/);
  });

  test('choosing a certificate lists its tier in place of the cruise’s', async () => {
    const certificate = buildCertificate({ offerCode: '2607C03', tierId: '03' });
    await renderSailings({
      path: '/sailings?cruiseId=cruise-1&tierId=08',
      records: { ...RECORDS_AT_2600, certificates: [certificate] },
    });

    await press(/^Whose points/);
    await press(/^Certificate 2607C03/, 'radio');

    expect(screen.getByText('6,500 tier')).toBeOnTheScreen();
    expect(listShownShips()).toContain('Icon');
  });

  test('an explored tier is named, and one tap leaves it', async () => {
    await renderSailings({ path: '/sailings?cruiseId=cruise-1&tierId=08' });
    expect(screen.getByText('800 tier')).toBeOnTheScreen();
    expect(listShownShips()).toEqual(['Voyager', 'Oasis']);

    await press('Back to my points');

    expect(screen.getByText('2,500 tier')).toBeOnTheScreen();
  });

  test('a cruise whose chart is not out previews the newest one, with its month', async () => {
    const cruise = buildCruise({ sailDate: '2026-10-04', disembarkDate: '2026-10-11' });
    await renderSailings({ records: { cruises: [cruise] } });

    expect(
      screen.getByText('The October 2026 chart isn’t available yet, so this is July 2026’s.'),
    ).toBeOnTheScreen();
    expect(getSailingRow('Oasis')).toHaveTextContent(/Preview/);
  });
});
