import { prepareAllConditions } from '../../../libs/matching/index.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('all eight conditions are prepared, each in a turn of its own', () => {
  const find = jest.fn();
  prepareAllConditions({ find });
  expect(find).not.toHaveBeenCalled();
  jest.advanceTimersToNextTimer();
  expect(find).toHaveBeenCalledTimes(1);
  jest.runAllTimers();
  const seen = find.mock.calls.map(([, { illuminant, observer }]) => `${illuminant}/${observer}`);
  expect(seen.sort()).toEqual([
    'A/10',
    'A/2',
    'D50/10',
    'D50/2',
    'D65/10',
    'D65/2',
    'F2/10',
    'F2/2'
  ]);
});

test('preparing can be stopped', () => {
  const find = jest.fn();
  const stop = prepareAllConditions({ find });
  jest.advanceTimersToNextTimer();
  stop();
  jest.runAllTimers();
  expect(find).toHaveBeenCalledTimes(1);
});
