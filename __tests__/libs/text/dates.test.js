import { execFileSync } from 'node:child_process';

// In a process of its own, since Jest cannot change its time zone.
function boundsIn(zone, range) {
  const script = `import { rangeBounds } from './libs/text/dates.js';
    console.log(JSON.stringify(rangeBounds(${JSON.stringify(range)})));`;
  const env = { ...process.env, TZ: zone };
  return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '-e', script], { env }));
}

test('a day that summer time starts at 01:00 still ends at midnight', () => {
  // Chile goes from UTC−4 to UTC−3 as 6 September 2026 begins.
  expect(boundsIn('America/Santiago', { from: '2026-09-06', to: '2026-09-06' })).toEqual({
    start: '2026-09-06T04:00:00.000Z',
    end: '2026-09-07T03:00:00.000Z'
  });
});

test('a range to the last day of 9999 has an open end', () => {
  expect(boundsIn('America/Santiago', { from: null, to: '9999-12-31' }).end).toBeNull();
});
