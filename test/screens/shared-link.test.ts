import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { redirectSystemPath } from '@/app/+native-intent';
import { listShownShips, PLUS, renderSailings } from '@/test/support/catalog-screens';
import { flushUpdates, press, typeText } from '@/test/support/render-app';

const ALASKA_LINK = 'tidemark://shared-sailings?region=Alaska';
const ALL_SHIPS = ['Anthem', 'Liberty', 'Voyager', 'Oasis'];

function launchWithLink(link: string, options = {}) {
  return renderSailings({ path: redirectSystemPath({ path: link }), ...options });
}

function getSharedLink({ services }) {
  return services.sharing.shareText.mock.lastCall[0].split('\n').at(-1);
}

test('acceptance 10: a Plus user’s link opens with the same filters on a second Plus phone', async () => {
  const sender = await renderSailings({ preferences: PLUS });
  await press('Region');
  await press('By port', 'radio');
  await press(/^Canada & New England, from Cape Liberty, New Jersey/, 'checkbox');
  await press('Show 1 sailing');
  await press('Share these filters');
  screen.unmount();

  const recipient = await launchWithLink(getSharedLink(sender), { preferences: PLUS });

  expect(recipient.getPathname()).toBe('/sailings');
  expect(screen.getByRole('button', { name: 'Region: Canada & New England' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Home port: Cape Liberty' })).toBeOnTheScreen();
  expect(listShownShips()).toEqual(['Liberty']);
});

test('Sailing detail shares its ship and month when no filter is set', async () => {
  const app = await renderSailings({ path: '/sailings/2607C:oasis:2026-09-13', preferences: PLUS });

  await press('Share');

  expect(getSharedLink(app)).toBe('tidemark://shared-sailings?ship=oasis&month=2026-09');
});

test('sharing without Plus opens the Paywall and shares nothing', async () => {
  const app = await renderSailings();

  await press('Share these filters');

  expect(app.getPathname()).toBe('/paywall');
  expect(app.services.sharing.shareText).not.toHaveBeenCalled();
});

test('a link opens the Paywall without Plus, and its filters after a purchase', async () => {
  const app = await launchWithLink(ALASKA_LINK);
  expect(app.getPathname()).toBe('/paywall');

  await press(/^Subscribe/);

  expect(app.getPathname()).toBe('/sailings');
  expect(listShownShips()).toEqual(['Anthem', 'Voyager']);
});

test('leaving the Paywall applies no filter and keeps the link waiting', async () => {
  await launchWithLink(ALASKA_LINK);

  await press('Close');

  expect(listShownShips()).toEqual(ALL_SHIPS);
  expect(screen.getByText('A shared link is waiting')).toBeOnTheScreen();
});

test('a link that arrives before onboarding opens after it', async () => {
  const app = await launchWithLink(ALASKA_LINK, { preferences: { ...PLUS, hasOnboarded: false } });
  expect(app.getPathname()).toBe('/onboarding');

  await press('Skip');
  await press('Not now');

  expect(listShownShips()).toEqual(['Anthem', 'Voyager']);
});

test('a link that waits for onboarding survives a relaunch', async () => {
  const app = await launchWithLink(ALASKA_LINK, { preferences: { ...PLUS, hasOnboarded: false } });

  await app.relaunch();
  await press('Skip');
  await press('Not now');

  expect(listShownShips()).toEqual(['Anthem', 'Voyager']);
});

test('a link that waits for Plus survives a relaunch', async () => {
  const app = await launchWithLink(ALASKA_LINK);

  await app.relaunch('/sailings');
  await press('Open with Plus');
  await press(/^Subscribe/);

  expect(listShownShips()).toEqual(['Anthem', 'Voyager']);
});

test('a link that has opened does not open again after a relaunch', async () => {
  const app = await launchWithLink(ALASKA_LINK, { preferences: PLUS });

  await app.relaunch('/sailings');

  expect(listShownShips()).toEqual(ALL_SHIPS);
});

test('a link that arrives on another screen returns to the browser', async () => {
  const app = await renderSailings({ path: '/saved', preferences: PLUS });

  act(() => router.navigate(redirectSystemPath({ path: ALASKA_LINK })));
  await flushUpdates();

  expect(app.getPathname()).toBe('/sailings');
  expect(listShownShips()).toEqual(['Anthem', 'Voyager']);
});

test('filters in the browser’s own address are not applied', async () => {
  await renderSailings({ path: '/sailings?region=Alaska&plus=true' });

  expect(listShownShips()).toEqual(ALL_SHIPS);
});

test('unknown values are ignored with a note', async () => {
  await launchWithLink(`${ALASKA_LINK}&ship=titanic&month=soon`, { preferences: PLUS });

  expect(listShownShips()).toEqual(['Anthem', 'Voyager']);
  expect(screen.getByText('Not found on this chart: “soon”, “titanic”.')).toBeOnTheScreen();
});

test('a link that is too long is refused with its limit', async () => {
  const app = await launchWithLink(ALASKA_LINK.padEnd(9000, 'a'), { preferences: PLUS });

  expect(app.services.dialogs.alert.mock.calls).toEqual([
    ['No link to open', expect.stringContaining('4,000 characters')],
  ]);
});

test('a copied message that holds a link can be pasted', async () => {
  const app = await renderSailings({ preferences: PLUS });
  app.services.sharing.readClipboard.mockResolvedValue(`How about ${ALASKA_LINK}?`);

  await press('Paste a shared link');

  expect(listShownShips()).toEqual(['Anthem', 'Voyager']);
});

test('a link pasted into the search field needs Plus too', async () => {
  const app = await renderSailings();

  await typeText('Search sailings', ALASKA_LINK);

  expect(app.getPathname()).toBe('/paywall');
});

test('any other URL passes through unchanged', () => {
  expect(redirectSystemPath({ path: 'tidemark://log-points?x=%' })).toBe(
    'tidemark://log-points?x=%',
  );
});
