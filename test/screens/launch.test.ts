import { screen } from '@testing-library/react-native';

import { press, renderApp } from '@/test/support/render-app';

test('an unknown path leads back to Cruises', async () => {
  const app = await renderApp({ path: '/no-such-screen' });

  await press('Go to Cruises');

  expect(app.getPathname()).toBe('/');
});

test('records of a newer release ask for an update', async () => {
  await renderApp({
    configure: ({ fileStore }) =>
      fileStore.writeText('records/records.a.json', '{"schemaVersion":2}'),
  });

  expect(screen.getByText('Update Tidemark')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  await renderApp({
    configure: ({ fileStore }) =>
      jest.spyOn(fileStore, 'readText').mockRejectedValueOnce(new Error('I/O error')),
  });

  await press('Try again');

  expect(screen.getByText('Add your first cruise.')).toBeOnTheScreen();
});
