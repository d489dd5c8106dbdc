import bundledShips from '@/constants/ships.json';
import { formatDeck, formatLocation, listCasinoShips, searchShips } from '@/lib/domain/casinos';

const searchIds = (query) => searchShips(bundledShips, query).map(({ id }) => id);

test('30 ships are bundled, each with a deck', () => {
  expect(bundledShips.filter(({ casinoDeck }) => casinoDeck !== null)).toHaveLength(30);
});

test('a ship that only the catalog lists is added, without an invented location', () => {
  const hero = { id: 'hero', name: 'Hero', class: 'Icon', casinoDeck: null, casinoLocation: '' };
  const ship = listCasinoShips(bundledShips, [hero])[30];
  expect([formatDeck(ship), formatLocation(ship)]).toEqual([
    'Deck not known',
    'Check the deck plan on board',
  ]);
});

test('a casino that the catalog moved loses its bundled note', () => {
  const oasis = bundledShips.find(({ id }) => id === 'oasis');
  expect(listCasinoShips([oasis], [{ ...oasis, casinoDeck: 5 }])).toMatchObject([
    { casinoDeck: 5, casinoNote: null, isLocationApproximate: true },
  ]);
});

test('search ignores case and surrounding spaces', () => {
  expect(searchIds('  WONDER ')).toEqual(['wonder']);
});

test('search combines class and note', () => {
  expect(searchIds('freedom class non-smoking')).toEqual(['freedom']);
});
