import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { CruiseCard } from '@/components/cruises/CruiseCard';
import { SailingRow } from '@/components/sailings/SailingRow';
import { buildCruise } from '@/test/support/builders';
import { buildCatalogReply } from '@/test/support/catalog-reply';
import { flushUpdates, press, renderApp, typeText } from '@/test/support/render-app';

// Each spy runs the real component, hooks included, so its call count is the render count.
jest.mock('@/components/cruises/CruiseCard', () => ({
  CruiseCard: jest.fn(jest.requireActual('@/components/cruises/CruiseCard').CruiseCard),
}));
jest.mock('@/components/sailings/SailingRow', () => ({
  SailingRow: jest.fn(jest.requireActual('@/components/sailings/SailingRow').SailingRow),
}));

const catalog = buildCatalogReply();
const records = {
  cruises: [
    buildCruise(),
    buildCruise({ id: 'next', sailDate: '2026-07-18', disembarkDate: '2026-07-25' }),
  ],
};

async function countRendersDuringSave(component: jest.Mock) {
  await press('Log points');
  await typeText('Points earned this cruise', '2600');
  const countBefore = component.mock.calls.length;
  await press('Save');
  return { hasRendered: countBefore > 0, renderCount: component.mock.calls.length - countBefore };
}

test('logging points re-renders no other cruise', async () => {
  await renderApp({ records, catalog });

  const result = await countRendersDuringSave(CruiseCard as jest.Mock);

  expect(result).toEqual({ hasRendered: true, renderCount: 0 });
});

test('logging points re-renders no sailing of another cruise', async () => {
  await renderApp({ path: '/sailings?cruiseId=next', records, catalog });
  act(() => router.navigate('/'));
  await flushUpdates();

  const result = await countRendersDuringSave(SailingRow as jest.Mock);

  expect(result).toEqual({ hasRendered: true, renderCount: 0 });
});

test('launch reads no sailings', async () => {
  const app = await renderApp({ records, catalog });
  const readText = jest.spyOn(app.services.fileStore, 'readText');
  app.services.catalogClient.fetchCatalog.mockResolvedValue({
    ...catalog,
    changedChartIds: [],
    sailings: [],
    chartRows: [],
  });

  await app.relaunch();

  expect(screen.getByText('Chart on this phone')).toBeOnTheScreen();
  expect(readText.mock.calls.filter(([path]) => path.startsWith('catalog/charts'))).toEqual([]);
});
