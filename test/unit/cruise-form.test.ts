import { cruiseFormSchema, editCruise, toCruiseForm } from '@/lib/domain/cruises/cruise-form';
import { buildCruise } from '@/test/support/builders';

function moveToAugust(cruise) {
  const dates = { sailDate: '2026-07-26', disembarkDate: '2026-08-02' };
  return editCruise(cruise, cruiseFormSchema.parse({ ...toCruiseForm(cruise), dates }))[0]?.record;
}

test('a cruise without a code keeps following its dates', () => {
  expect(moveToAugust(buildCruise())).toMatchObject({ chartId: null });
});

test('a confirmed tier stays on its code’s chart when the dates move to another month', () => {
  const cruise = buildCruise({ chartId: null, confirmedTierId: '05', offerCode: '2607C05' });

  expect(moveToAugust(cruise)).toMatchObject({ chartId: '2607C', confirmedTierId: '05' });
});
