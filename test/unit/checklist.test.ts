import { buildChecklist, getCurrentPhase, toggleEntry } from '@/lib/domain/checklist/checklist';
import { buildCruise, toTimestamp } from '@/test/support/builders';

const cruise = buildCruise();

function getFirstEntry(phase, items, localTime, ofCruise = cruise) {
  const sections = buildChecklist(ofCruise, items, toTimestamp(localTime));
  return sections.find((section) => section.phase === phase).entries[0];
}

const tickFirst = (phase, localTime) =>
  toggleEntry(getFirstEntry(phase, [], localTime), toTimestamp(localTime));

test.each([
  ['2026-06-01T12:00', 'boarding'],
  ['2026-07-05T17:59', 'boarding'],
  ['2026-07-05T18:00', 'nightly'],
  ['2026-07-11T05:59', 'nightly'],
  ['2026-07-11T06:00', 'before_last_night'],
  ['2026-07-12T01:00', 'before_last_night'],
  ['2026-07-12T06:00', 'debarkation'],
  ['2026-07-13T06:00', null],
])('at %s the phase is %s', (localTime, phase) => {
  expect(getCurrentPhase(cruise, toTimestamp(localTime))).toBe(phase);
});

test('the first evening of a one-night cruise is its last night', () => {
  const oneNight = buildCruise({ disembarkDate: '2026-07-06' });
  expect(getCurrentPhase(oneNight, toTimestamp('2026-07-05T19:00'))).toBe('before_last_night');
});

test('the current phase comes first, then those still to come', () => {
  const sections = buildChecklist(cruise, [], toTimestamp('2026-07-11T12:00'));
  expect(sections.map(({ phase }) => phase)).toEqual([
    'before_last_night',
    'debarkation',
    'boarding',
    'nightly',
  ]);
});

test('a nightly item stays done past midnight and clears at 06:00', () => {
  const items = [tickFirst('nightly', '2026-07-07T23:00')];
  expect(getFirstEntry('nightly', items, '2026-07-08T05:59').isDone).toBe(true);
  expect(getFirstEntry('nightly', items, '2026-07-08T06:00').isDone).toBe(false);
});

test('an item of another phase stays done', () => {
  const items = [tickFirst('boarding', '2026-07-05T15:00')];
  expect(getFirstEntry('boarding', items, '2026-07-10T12:00').isDone).toBe(true);
});

test('a tick belongs to one cruise', () => {
  const items = [tickFirst('boarding', '2026-07-05T15:00')];
  const other = buildCruise({ id: 'cruise-2' });
  expect(getFirstEntry('boarding', items, '2026-07-05T16:00', other).isDone).toBe(false);
});
