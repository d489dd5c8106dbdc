import { findOfferCode, normalizeOfferCode } from '@/lib/domain/certificates/offer-code';
import {
  applyOfferCode,
  hasUnknownTier,
  isFromOtherMonth,
  setCruiseChart,
} from '@/lib/domain/certificates/offer-code-changes';
import { buildCatalogSummary, buildCruise } from '@/test/support/builders';

const parseCode = (text: string) => findOfferCode(text)!;
const confirmedCruise = buildCruise({
  chartId: '2607C',
  confirmedTierId: '05',
  offerCode: '2607C05',
});

test.each([
  ['2607C05', '2607C', '05'],
  ['25O8A08', '2508A', '08'],
  ['2607co5', '2607C', '05'],
  [' 2607c02a ', '2607C', '02A'],
  ['2607 C 05', '2607C', '05'],
  ['2607-C-05', '2607C', '05'],
  ['2607CVIP2', '2607C', 'VIP2'],
  ['2607CHN03', '2607CHN', '03'],
  ['2607O05', '2607O', '05'],
  ['Offer code: 2607C05.', '2607C', '05'],
  ['https://example.com/offers/2607C.pdf', '2607C', null],
  ['https://example.com/2607C/Offer%202607C03A.pdf?v=2', '2607C', '03A'],
])('"%s" is chart %s and tier %s', (text, chartId, tierId) => {
  expect(findOfferCode(text)).toMatchObject({ chartId, tierId });
});

test.each([
  '26BAF304',
  '',
  '2613C05',
  '2600C05',
  '2607C5',
  '12607C05',
  '0123456789',
  'https://example.com',
])('"%s" is not a code', (text) => {
  expect(findOfferCode(text)).toBeNull();
});

test.each([
  [' 26o7c02a ', '2607C02A'],
  ['https://example.com/2607C05.pdf', '2607C05'],
  [' 26baf304 ', '26BAF304'],
  ['2607C05 plus host offer', '2607C05 PLUS HOST OFFER'],
])('a certificate stores "%s" as %s', (text, expected) => {
  expect(normalizeOfferCode(text)).toBe(expected);
});

test('a full code sets the chart, the confirmed tier and the code', () => {
  expect(applyOfferCode(buildCruise(), parseCode('2607a08'))).toMatchObject({
    chartId: '2607A',
    confirmedTierId: '08',
    offerCode: '2607A08',
  });
});

test('a chart id keeps the tier that was confirmed on that chart', () => {
  expect(applyOfferCode(confirmedCruise, parseCode('2607C'))).toEqual(confirmedCruise);
});

test('another chart clears the confirmed tier and code', () => {
  expect(setCruiseChart(confirmedCruise, '2607A')).toMatchObject({
    chartId: '2607A',
    confirmedTierId: null,
    offerCode: null,
  });
});

test('returning to automatic keeps a code of the automatic chart', () => {
  expect(setCruiseChart(confirmedCruise, null)).toEqual({ ...confirmedCruise, chartId: null });
});

test.each([
  ['2607A05', null, false],
  ['2606C05', null, true],
  ['2606C05', '2606C', false],
])('%s on a July cruise with chartId=%s is from another month: %s', (text, chartId, expected) => {
  expect(isFromOtherMonth(buildCruise({ chartId }), parseCode(text))).toBe(expected);
});

test.each([
  ['2607C55', true],
  ['2607C05', false],
  ['2607C', false],
  ['2608C55', false],
])('%s names a tier that its final chart lacks: %s', (text, expected) => {
  expect(hasUnknownTier(parseCode(text), buildCatalogSummary())).toBe(expected);
});
