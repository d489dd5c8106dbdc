import { execFileSync } from 'node:child_process';

function runInZones(...zones: string[]) {
  const nodeArguments = ['--import', 'tsx', 'test/support/print-zone-results.ts', ...zones];
  return JSON.parse(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }));
}

const EXPECTED_LOCAL_RESULTS = {
  deadlines: ['2026-11-03 open 30', '2026-11-03 open 0', '2026-11-03 expired -1'],
  reminders: [
    'redeem_afternoon Oct 3, 3:00 PM',
    'redeem_evening Oct 3, 8:00 PM',
    'cert_10d Oct 24, 9:00 AM',
    'cert_10d Oct 26, 9:00 AM',
    'cert_4d Oct 30, 9:00 AM',
    'cert_4d Nov 1, 9:00 AM',
  ],
};

const EXPECTED_UTC_INSTANTS = {
  'Pacific/Honolulu': [
    '10-04T01:00',
    '10-04T06:00',
    '10-24T19:00',
    '10-26T19:00',
    '10-30T19:00',
    '11-01T19:00',
  ],
  'America/New_York': [
    '10-03T19:00',
    '10-04T00:00',
    '10-24T13:00',
    '10-26T13:00',
    '10-30T13:00',
    '11-01T14:00',
  ],
  'Europe/London': [
    '10-03T14:00',
    '10-03T19:00',
    '10-24T08:00',
    '10-26T09:00',
    '10-30T09:00',
    '11-01T09:00',
  ],
  'Australia/Sydney': [
    '10-03T05:00',
    '10-03T10:00',
    '10-23T22:00',
    '10-25T22:00',
    '10-29T22:00',
    '10-31T22:00',
  ],
};

test.each(Object.entries(EXPECTED_UTC_INSTANTS))(
  'dates and local times are the same in %s, across daylight-saving changes',
  (zone, instants) => {
    expect(runInZones(zone)).toEqual([{ ...EXPECTED_LOCAL_RESULTS, instants }]);
  },
);

test('after a change of time zone, a foreground moves the reminders to local time', () => {
  const [, afterChange] = runInZones('America/New_York', 'Pacific/Honolulu');

  expect(afterChange.instants).toEqual(EXPECTED_UTC_INSTANTS['Pacific/Honolulu']);
});
