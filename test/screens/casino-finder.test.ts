import { screen } from '@testing-library/react-native';

import { buildCruise } from '@/test/support/builders';
import { press, renderApp, typeText } from '@/test/support/render-app';

test('acceptance 8: in airplane mode the casino finder shows a ship’s deck and location', async () => {
  await renderApp({ path: '/settings' });

  await press(/Casino finder/);

  expect(
    screen.getByLabelText('Radiance of the Seas, Deck 6, Theater side of the atrium'),
  ).toBeOnTheScreen();
});

test('an unverified location is worded as approximate', async () => {
  await renderApp({ path: '/casinos' });

  await typeText('Search ships', 'anthem');

  expect(screen.getByText('Midship (approximate)')).toBeOnTheScreen();
});

test('the ship of the active cruise is featured', async () => {
  await renderApp({ path: '/casinos', records: { cruises: [buildCruise({ shipId: 'jewel' })] } });

  expect(screen.getByText('Deck 6')).toBeOnTheScreen();
});

test('a search without a match offers all ships again', async () => {
  await renderApp({ path: '/casinos' });
  await typeText('Search ships', 'Titanic');

  await press('Show all ships');

  expect(screen.getByText('Icon of the Seas')).toBeOnTheScreen();
});
