import { getGoalProgress } from '@/lib/domain/decisions/goal';
import { buildTiers } from '@/test/support/builders';
import { buildOffer, type OfferInput } from '@/test/support/catalog-reply';

function getBalconyProgress(offers: OfferInput[], tiers = buildTiers()) {
  return getGoalProgress('balcony', offers.map(buildOffer), tiers, 2600);
}

test('a goal counts the points to the lowest tier with its cabin', () => {
  expect(getBalconyProgress(['interior', 'interior', 'balcony', 'balcony'])).toEqual({
    isReached: false,
    text: '1,400 points to go · 2 guests',
    passedTierNote: null,
  });
});

test('a better cabin reaches the goal', () => {
  expect(getBalconyProgress(['interior', 'suite', null, null]).isReached).toBe(true);
});

test('a passed tier with the cabin is pointed out', () => {
  expect(getBalconyProgress(['balcony', 'interior', 'interior', null])).toEqual({
    isReached: false,
    text: 'No higher tier offers this cabin',
    passedTierNote: 'Balcony at the 800 tier – ask your host',
  });
});

test('a missing flyer leaves the goal unknown', () => {
  const tiers = buildTiers().map((tier) => ({ ...tier, hasFlyer: tier.id !== '03' }));

  expect(getBalconyProgress(['interior', 'interior', 'interior', null], tiers).text).toBe(
    'Not in the lists so far',
  );
});
