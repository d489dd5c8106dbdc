import { act, screen } from '@testing-library/react-native';

import { buildCertificate, buildCruise } from '@/test/support/builders';
import { buildCatalogReply } from '@/test/support/catalog-reply';
import {
  flushUpdates,
  press,
  renderApp,
  typeText,
  type RenderAppOptions,
} from '@/test/support/render-app';

const UNRECOGNIZED_MESSAGE = 'Code not recognized – enter manually';

async function renderScan(options: RenderAppOptions = {}) {
  const app = await renderApp({
    path: '/scan?cruiseId=cruise-1',
    records: { cruises: [buildCruise()] },
    ...options,
  });
  return {
    ...app,
    readCruise: async () => (await app.readRecords()).cruises[0],
    /** Reports `text` three times, as a camera does while a code is in view. */
    async scanText(text: string) {
      act(() => [text, text].forEach(app.services.camera.scan));
      await flushUpdates();
      act(() => app.services.camera.scan(text));
      await flushUpdates();
    },
  };
}

async function submitCode(text: string) {
  await typeText('Offer code', text);
  await press('Confirm code');
}

test('acceptance 11: with the camera denied, Scan offer code shows only manual entry', async () => {
  await renderScan({ path: '/cruises/cruise-1', cameraPermission: 'denied' });

  await press(/Scan offer code/);

  expect(screen.getByLabelText('Offer code')).toBeOnTheScreen();
  expect(screen.queryByTestId('camera-preview')).not.toBeOnTheScreen();
});

test('allowing the camera in the system settings starts it on return', async () => {
  const app = await renderScan({ cameraPermission: 'denied' });
  await press('Open Settings');

  app.services.camera.permission = 'granted';
  await app.foreground();

  expect(app.services.systemLinks.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

test('a camera that cannot start says so', async () => {
  const { services } = await renderScan();

  act(() => services.camera.fail());

  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
});

test('the light can be switched on', async () => {
  const { services } = await renderScan();

  await press('Turn on the light');

  expect(screen.UNSAFE_getByType(services.camera.CodeScanner).props.isTorchOn).toBe(true);
});

test('a scanned code confirms the tier offline', async () => {
  const app = await renderScan({ cameraPermission: 'undetermined' });

  await app.scanText('2607CVIP2');

  expect(screen.getByRole('heading', { name: '40,000 tier' })).toBeOnTheScreen();
  expect(await app.readCruise()).toMatchObject({
    chartId: '2607C',
    confirmedTierId: 'VIP2',
    offerCode: '2607CVIP2',
  });
});

test('a typed code is confirmed and carried to a new certificate', async () => {
  await renderScan();

  await submitCode(' 2607c02a ');
  await press('Add certificate');

  expect(screen.getByLabelText('Offer code')).toHaveDisplayValue('2607C02A');
});

test('a higher code offers to update the open certificate', async () => {
  const app = await renderScan({
    records: { cruises: [buildCruise()], certificates: [buildCertificate()] },
  });

  await app.scanText('2607C03A');
  await press('Update certificate');
  await press('Save certificate');

  expect((await app.readRecords()).certificates).toMatchObject([
    { id: 'certificate-1', offerCode: '2607C03A', tierId: '03A' },
  ]);
});

test('a URL of a chart sets the chart, asks for the full code and is not opened', async () => {
  const app = await renderScan();

  await app.scanText('https://example.com/offers/2607C.pdf');

  expect(screen.getByText('Chart 2607C is set')).toBeOnTheScreen();
  expect(await app.readCruise()).toMatchObject({ chartId: '2607C', confirmedTierId: null });
  expect(app.services.systemLinks.openUrl).not.toHaveBeenCalled();
});

test('an unreadable scan asks for manual entry', async () => {
  const app = await renderScan();

  await app.scanText('0123456789');

  expect(screen.getByText(UNRECOGNIZED_MESSAGE)).toBeOnTheScreen();
});

test('a targeted-offer code confirms no tier and can be saved on a certificate', async () => {
  const app = await renderScan();

  await submitCode('26BAF304');
  expect(screen.getByText(UNRECOGNIZED_MESSAGE)).toBeOnTheScreen();
  await press('Save it on a certificate');
  await press('Save certificate');

  expect(await app.readRecords()).toMatchObject({
    cruises: [{ confirmedTierId: null }],
    certificates: [{ offerCode: '26BAF304', tierId: null }],
  });
});

test.each([
  [true, '08'],
  [false, null],
])(
  'a code from another month asks once, and the answer %s confirms tier %s',
  async (isConfirmed, expected) => {
    const app = await renderScan();
    app.services.dialogs.confirm.mockResolvedValue(isConfirmed);

    await app.scanText('25O8A08');

    expect(app.services.dialogs.confirm).toHaveBeenCalledTimes(1);
    expect((await app.readCruise())?.confirmedTierId).toBe(expected);
  },
);

test.each([
  ['2607C55', 'Chart 2607C has no tier 55. Check the end of the code.'],
  [' ', 'Type the code on your certificate.'],
])('"%s" is refused with its cause', async (text, expectedMessage) => {
  await renderScan({ catalog: buildCatalogReply() });

  await submitCode(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

describe('choosing the chart by hand', () => {
  const setup = {
    path: '/choose-chart?cruiseId=cruise-1',
    catalog: buildCatalogReply({ charts: [{}, { id: '2607A' }] }),
  };

  test('sets the chart', async () => {
    const app = await renderScan(setup);

    await press(/2607A/, 'radio');

    expect((await app.readCruise())?.chartId).toBe('2607A');
  });

  test('can return to automatic', async () => {
    const app = await renderScan({
      ...setup,
      records: { cruises: [buildCruise({ chartId: '2607A' })] },
    });

    await press(/Automatic/, 'radio');

    expect((await app.readCruise())?.chartId).toBeNull();
  });

  test('keeps a confirmed code when the user declines to clear it', async () => {
    const cruise = buildCruise({ chartId: '2607C', confirmedTierId: '05', offerCode: '2607C05' });
    const app = await renderScan({ ...setup, records: { cruises: [cruise] } });
    app.services.dialogs.confirm.mockResolvedValue(false);

    await press(/2607A/, 'radio');

    expect(await app.readCruise()).toEqual(cruise);
  });
});
