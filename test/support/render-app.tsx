import { act, fireEvent, screen } from '@testing-library/react-native';

import { AppProviders } from '@/components/root/AppProviders';
import { seedFiles, type DeviceSetup } from '@/dev/stand-ins';
import { openStorage } from '@/lib/records/storage';
import { createFakeServices, type FakeServices } from '@/test/fakes/services';

import { toTimestamp } from './builders';
import { renderRouter } from './render-router';

export interface RenderAppOptions extends DeviceSetup {
  path?: string;
  /** Local time. The default is noon on 2026-07-08, the fourth day of `buildCruise()`. */
  now?: string;
  /** The server's reply. Without one the phone is offline. */
  catalog?: unknown;
  /** Adjusts the fakes before the app starts. */
  configure?(services: FakeServices): unknown;
}

/** Runs pending promises and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Each round lets React commit, which can start the next asynchronous step. */
export async function flushUpdates() {
  for (let round = 0; round < 4; round += 1) await advanceTime();
}

export async function renderApp(options: RenderAppOptions = {}) {
  const { path = '/', now = '2026-07-08T12:00', catalog, configure, ...setup } = options;
  jest.useFakeTimers({ now: toTimestamp(now) });
  const services = createFakeServices(setup, catalog);
  await seedFiles(services.fileStore, setup);
  await configure?.(services);

  async function launch(initialUrl: string) {
    const result = renderRouter('./app', {
      initialUrl,
      wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    });
    await flushUpdates();
    await flushUpdates();
    return result;
  }
  const { getPathname, getSearchParams } = await launch(path);

  return {
    services,
    getPathname,
    getSearchParams,
    /** Reads the visible records from the files, as the next launch would. */
    async readRecords() {
      return (await openStorage(services.fileStore)).recordsStore.getState();
    },
    async relaunch(initialUrl = '/') {
      screen.unmount();
      await launch(initialUrl);
    },
    /** Returns to the app, at `localDateTime` if one is given. */
    async foreground(localDateTime?: string) {
      if (localDateTime) jest.setSystemTime(toTimestamp(localDateTime));
      act(() => services.lifecycle.emitForeground());
      await flushUpdates();
    },
  };
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function pickDate(label: string, date: string) {
  await press(new RegExp(`^${label}, `));
  await typeText(`${label} picker`, date);
}

/** Chooses in a `PickerField`, whose wheel has to be opened first on iOS. */
export async function pickOption(label: string, value: string) {
  const wheelButton = screen.queryByRole('button', { name: new RegExp(`^${label}, `) });
  if (wheelButton) fireEvent.press(wheelButton);
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await flushUpdates();
}
