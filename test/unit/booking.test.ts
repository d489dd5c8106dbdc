import { listOpenCertificates } from '@/lib/domain/certificates/certificates';
import { listBookingOptions } from '@/lib/domain/decisions/booking';
import { buildCatalogSummary, buildCertificate, buildCruise } from '@/test/support/builders';
import { buildSailing } from '@/test/support/catalog-reply';

function listCabins(overrides) {
  const records = { cruises: [buildCruise()], certificates: [buildCertificate(overrides)] };
  const certificates = listOpenCertificates(records, buildCatalogSummary(), '2026-07-08');
  return listBookingOptions(buildSailing(), certificates).map(({ offer }) => offer.cabinType);
}

test('a certificate books the cabin of its own chart and tier', () => {
  expect(listCabins({ offerCode: '2607C05', tierId: '05' })).toEqual(['oceanview']);
});

test('a certificate books nothing on a chart that stands in for its own', () => {
  expect(listCabins({ offerCode: '2608C05', tierId: '05' })).toEqual([]);
});

test('a certificate whose tier is not on the chart books nothing', () => {
  expect(listCabins({ offerCode: '2607C10', tierId: '10' })).toEqual([]);
});
