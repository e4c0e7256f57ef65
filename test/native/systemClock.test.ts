import {systemClock} from '../../src/services/native/systemClock';

beforeEach(() => jest.useFakeTimers());

test('ignores a change of the wall clock in monotonic time', () => {
  const startMs = systemClock.getMonotonicMs();
  jest.setSystemTime(Date.now() - 3_600_000);
  jest.advanceTimersByTime(1000);
  expect(systemClock.getMonotonicMs() - startMs).toBe(1000);
});

test('returns monotonic time in whole milliseconds', () => {
  jest.spyOn(performance, 'now').mockReturnValueOnce(1234.567);
  expect(systemClock.getMonotonicMs()).toBe(1235);
});

test('returns a positive UTC offset east of Greenwich', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-120);
  expect(systemClock.getUtcOffsetMinutes()).toBe(120);
});

test('repeats an interval until it is cancelled', () => {
  const callback = jest.fn();
  const cancelTimer = systemClock.setInterval(callback, 1000);
  jest.advanceTimersByTime(2000);
  cancelTimer();
  jest.advanceTimersByTime(2000);
  expect(callback).toHaveBeenCalledTimes(2);
});

test('does not fire a cancelled timeout', () => {
  const callback = jest.fn();
  const cancelTimer = systemClock.setTimeout(callback, 1000);
  cancelTimer();
  jest.advanceTimersByTime(1000);
  expect(callback).not.toHaveBeenCalled();
});
