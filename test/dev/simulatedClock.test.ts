import {createSimulatedClock} from '../../dev/simulation/simulatedClock';

function createRecordingClock() {
  const clock = createSimulatedClock({wallMs: 50_000});
  const firedAtMs = [];
  const recordTime = () => firedAtMs.push(clock.getMonotonicMs());
  return {clock, firedAtMs, recordTime};
}

it('fires timers in due order, each at its own time', () => {
  const {clock, firedAtMs, recordTime} = createRecordingClock();
  clock.setTimeout(recordTime, 1500);
  clock.setInterval(recordTime, 1000);
  clock.advanceBy(3000);
  expect(firedAtMs).toEqual([1000, 1500, 2000, 3000]);
});

it('fires timers with equal due times in creation order', () => {
  const clock = createSimulatedClock();
  const names = [];
  clock.setTimeout(() => names.push('first'), 100);
  clock.setTimeout(() => names.push('second'), 100);
  clock.advanceBy(100);
  expect(names).toEqual(['first', 'second']);
});

it('does not fire a timer before it is due', () => {
  const {clock, firedAtMs, recordTime} = createRecordingClock();
  clock.setTimeout(recordTime, 1000);
  clock.advanceBy(999);
  expect(firedAtMs).toEqual([]);
});

it('fires a timer that a callback creates during the same advance', () => {
  const {clock, firedAtMs, recordTime} = createRecordingClock();
  clock.setTimeout(() => clock.setTimeout(recordTime, 200), 100);
  clock.advanceBy(1000);
  expect(firedAtMs).toEqual([300]);
});

it('stops an interval that is cancelled during an advance', () => {
  const {clock, firedAtMs, recordTime} = createRecordingClock();
  clock.setTimeout(clock.setInterval(recordTime, 1000), 2500);
  clock.advanceBy(5000);
  expect(firedAtMs).toEqual([1000, 2000]);
});

it('advances wall time from the value given to setWallMs', () => {
  const {clock} = createRecordingClock();
  clock.advanceBy(1000);
  clock.setWallMs(7000);
  clock.advanceBy(500);
  expect(clock.getWallMs()).toBe(7500);
});

it('keeps timers unchanged by setWallMs', () => {
  const {clock, firedAtMs, recordTime} = createRecordingClock();
  clock.setTimeout(recordTime, 1000);
  clock.setWallMs(0);
  clock.advanceBy(1000);
  expect(firedAtMs).toEqual([1000]);
});

it('rejects a negative durationMs', () => {
  expect(() => createSimulatedClock().advanceBy(-1)).toThrow('durationMs');
});

it('rejects an intervalMs of 0', () => {
  expect(() => createSimulatedClock().setInterval(() => {}, 0)).toThrow(
    'intervalMs',
  );
});
