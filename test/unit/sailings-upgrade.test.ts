import { formatUpgradeLine, getUpgradeLine } from '@/lib/domain/sailings/upgrade';
import { findSecondGuestOffer, listUpgradeNotes } from '@/lib/domain/sailings/upgrade-notes';
import { getTierIndex } from '@/lib/domain/tiers';
import { buildTiers } from '@/test/support/builders';
import {
  hasReferenceData,
  loadReferenceChart,
  readReferenceCsv,
} from '@/test/support/catalog-reference';
import { buildOffer, type OfferInput } from '@/test/support/catalog-reply';

/** Stands for a tier without a flyer. The tiers are at 800, 2,500, 4,000 and 6,500 points. */
const NO_FLYER = 'no_flyer';

function buildChartRow(inputs: (OfferInput | typeof NO_FLYER)[]) {
  return {
    offers: inputs.map((input) => (input === NO_FLYER ? null : buildOffer(input))),
    tiers: buildTiers().map((tier, index) => ({ ...tier, hasFlyer: inputs[index] !== NO_FLYER })),
  };
}

function getLineText(inputs, points = 2600) {
  const { offers, tiers } = buildChartRow(inputs);
  return formatUpgradeLine(getUpgradeLine(offers, tiers, points));
}

function getNoteTexts(inputs, points = 2600) {
  const { offers, tiers } = buildChartRow(inputs);
  return listUpgradeNotes(offers, tiers, points).map(({ text }) => text);
}

describe('upgrade line', () => {
  test('a tier without a flyer has no list, even when a higher tier has a cabin', () => {
    expect(getLineText(['interior', NO_FLYER, 'suite', 'suite'])).toBe('List not available yet');
  });

  test('one cabin at every tier never improves, also below the lowest tier', () => {
    expect(getLineText(['balcony', 'balcony', 'balcony', 'balcony'], 0)).toBe(
      'No tier improves this sailing',
    );
  });

  test('the lowest higher tier with a better cabin is the upgrade', () => {
    expect(getLineText(['interior', 'balcony', 'junior_suite', 'suite'])).toBe(
      '+1,400 pts → Junior Suite',
    );
  });

  test('the upgrade skips a tier with a worse cabin', () => {
    expect(getLineText([null, 'balcony', 'interior', 'suite'])).toBe('+3,900 pts → Suite');
  });

  test('any cabin is an upgrade from none', () => {
    expect(getLineText([null, null, 'interior', 'suite'])).toBe('+1,400 pts → Interior');
  });

  test('a sailing that only a lower tier lists is not offered', () => {
    expect(getLineText(['interior', null, null, NO_FLYER])).toBe('Not offered at your tier');
  });

  test('a higher tier without a flyer leaves the upgrade open', () => {
    expect(getLineText(['interior', 'balcony', 'balcony', NO_FLYER])).toBe(
      'No upgrade in the lists so far',
    );
  });

  test('a suite is the best cabin even when a higher tier has no flyer', () => {
    expect(getLineText(['interior', 'suite', 'suite', NO_FLYER])).toBe(
      'Best cabin on this sailing',
    );
  });

  test('one cabin at the tiers that list the sailing never improves', () => {
    expect(getLineText([null, 'balcony', 'balcony', null])).toBe('No tier improves this sailing');
  });

  test('the best cabin of any tier is the best', () => {
    expect(getLineText(['interior', 'balcony', 'oceanview', null])).toBe(
      'Best cabin on this sailing',
    );
  });

  test('a better cabin at a lower tier alone means that no higher tier improves', () => {
    expect(getLineText(['suite', 'balcony', 'balcony', 'interior'])).toBe(
      'No higher tier improves this sailing',
    );
  });
});

describe('notes', () => {
  test('a regular sailing has none', () => {
    expect(getNoteTexts(['interior', 'oceanview', 'balcony', 'suite'])).toEqual([]);
  });

  test('a passed tier with a better cabin is named', () => {
    expect(getNoteTexts(['interior', 'balcony', 'oceanview', 'suite'], 4000)).toEqual([
      'Balcony at the 2,500 tier – ask your host',
    ]);
  });

  test('of passed tiers that list a sailing the user’s does not, the best cabin is named', () => {
    expect(getNoteTexts(['balcony', 'interior', null, null], 4000)).toEqual([
      'Balcony at the 800 tier – ask your host',
    ]);
  });

  test('a passed tier is not compared with a list that is unknown', () => {
    expect(getNoteTexts(['balcony', NO_FLYER, 'suite', 'suite'])).toEqual([]);
  });

  test('the second guest needs an equal or better cabin', () => {
    const forOne = { cabinType: 'oceanview', guestCount: 1 };

    expect(getNoteTexts([null, forOne, 'interior', 'oceanview'])).toContain(
      '+3,900 pts covers a second guest in Ocean View',
    );
  });

  test('a next tier that omits the sailing is named', () => {
    expect(getNoteTexts([null, 'balcony', null, 'suite'])).toEqual([
      'The 4,000 tier does not list this sailing',
    ]);
  });

  test('a next tier with a worse cabin is named', () => {
    expect(getNoteTexts([null, 'balcony', 'interior', 'suite'])).toEqual([
      'The 4,000 tier drops this sailing to Interior',
    ]);
  });

  test('a next tier without a flyer is unknown, not a drop', () => {
    expect(getNoteTexts([null, 'balcony', NO_FLYER, 'suite'])).toEqual([
      'Some higher tiers’ lists are not available yet',
    ]);
  });
});

(hasReferenceData ? test : test.skip)('all 96 reference upgrade cases hold', () => {
  const { chart, sailings } = loadReferenceChart('2505C');
  const expectedCases = readReferenceCsv('upgrade-cases.csv');

  const actualCases = expectedCases.map(({ chart_id, ship_id, sail_date, balance }) => {
    const { offers } = sailings.find(({ id }) => id === `${chart_id}:${ship_id}:${sail_date}`);
    const points = Number(balance);
    const tierIndex = getTierIndex(chart.tiers, points);
    const secondGuest = findSecondGuestOffer(offers, chart.tiers, points);
    return {
      chart_id,
      ship_id,
      sail_date,
      balance,
      expected_tier_id: chart.tiers[tierIndex]?.id ?? '',
      expected_cabin_type: offers[tierIndex]?.cabinType ?? '',
      expected_guest_count: String(offers[tierIndex]?.guestCount ?? ''),
      expected_upgrade_text: formatUpgradeLine(getUpgradeLine(offers, chart.tiers, points)),
      expected_points_to_second_guest: secondGuest ? `${secondGuest.tier.minPoints - points}` : '',
    };
  });

  expect(actualCases).toHaveLength(96);
  expect(actualCases).toEqual(expectedCases);
});
