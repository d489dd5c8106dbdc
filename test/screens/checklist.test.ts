import { screen } from '@testing-library/react-native';

import { buildCruise } from '@/test/support/builders';
import { press, renderApp, typeText } from '@/test/support/render-app';

const NIGHTLY_ITEM = 'Log your balance before you leave the casino';
const nextCruise = buildCruise({
  id: 'cruise-2',
  shipId: 'oasis',
  sailDate: '2026-11-14',
  disembarkDate: '2026-11-21',
});

const renderChecklist = (path = '/checklist') =>
  renderApp({ path, records: { cruises: [nextCruise, buildCruise()] } });
const getCheckbox = (name) => screen.getByRole('checkbox', { name });

async function addItem(text) {
  await press('Add an item to Every night');
  await typeText('What to remember', text);
  await press('Save');
}

test('without a cruise it offers to add one', async () => {
  await renderApp({ path: '/checklist' });

  expect(screen.getByRole('button', { name: 'Add a cruise' })).toBeOnTheScreen();
});

test('a tick is stored, and only the ticked item is', async () => {
  const app = await renderChecklist();

  await press(NIGHTLY_ITEM, 'checkbox');

  expect(screen.getByLabelText('1 of 16 items done')).toBeOnTheScreen();
  expect((await app.readRecords()).checklistItems).toMatchObject([{ id: 'cruise-1:nightly:log' }]);
});

test('a nightly tick has cleared by the next morning', async () => {
  const app = await renderChecklist();
  await press(NIGHTLY_ITEM, 'checkbox');

  await app.foreground('2026-07-09T08:00');

  expect(getCheckbox(NIGHTLY_ITEM)).not.toBeChecked();
});

test('each cruise has its own ticks', async () => {
  await renderChecklist();
  await press(NIGHTLY_ITEM, 'checkbox');

  await press(/^Oasis/, 'radio');

  expect(screen.getByText('Oasis of the Seas')).toBeOnTheScreen();
  expect(getCheckbox(NIGHTLY_ITEM)).not.toBeChecked();
});

test('a custom item is added to its phase', async () => {
  const app = await renderChecklist();

  await addItem('  Enter the drawing ');

  expect(getCheckbox('Enter the drawing')).toBeOnTheScreen();
  expect((await app.readRecords()).checklistItems).toMatchObject([{ phase: 'nightly' }]);
});

test('an empty custom item is refused', async () => {
  await renderChecklist();

  await addItem(' ');

  expect(screen.getByText('Enter what you want to remember.')).toBeOnTheScreen();
});

test('a custom item can be deleted', async () => {
  const app = await renderChecklist();
  await addItem('Enter the drawing');

  await press('Edit Enter the drawing');
  await press('Delete item');

  expect(app.getPathname()).toBe('/checklist');
  expect(screen.queryByText('Enter the drawing')).toBeNull();
});

test('a full disk shows an error and leaves the item unticked', async () => {
  const { services } = await renderChecklist();
  services.fileStore.isDiskFull = true;

  await press(NIGHTLY_ITEM, 'checkbox');

  expect(services.dialogs.alert).toHaveBeenCalledWith('Couldn’t save', expect.any(String));
  expect(getCheckbox(NIGHTLY_ITEM)).not.toBeChecked();
});
