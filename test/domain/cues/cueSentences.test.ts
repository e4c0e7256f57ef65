import {
  createPaceCue,
  createSegmentStartCue,
  createWorkResultCue,
} from '../../../src/domain/cues/cueSentences';

test('a pace cue omits a pace that cannot be reported', () => {
  expect(createPaceCue('slow', 1e15, 'km')).toEqual({
    kind: 'speedUp',
    text: 'Speed up.',
  });
});

test.each([
  ['time', 180, 'km', '3 minutes'],
  ['distance', 1000, 'km', '1 kilometer'],
  ['distance', 1200, 'km', '1200 meters'],
  ['distance', 400, 'mi', '400 meters'],
  ['distance', 804.672, 'mi', '0.5 miles'],
])(
  'announces a %s segment of %p under %s as "%s"',
  (measure, amount, unit, expected) => {
    const segment = {
      current: {kind: 'work', measure, amount},
      workNumber: 2,
      workCount: 6,
    };
    expect(createSegmentStartCue(segment, unit).text).toBe(
      `Work 2 of 6, ${expected}.`,
    );
  },
);

test.each([
  [301, ' 1 second faster than target.'],
  [300, ' Right on target.'],
  [null, ''],
])(
  'compares a 5:00 work segment with a target of %p',
  (targetPaceSec, expected) => {
    expect(createWorkResultCue(300, targetPaceSec, 'km').text).toBe(
      `You ran 5 minutes per kilometer.${expected}`,
    );
  },
);
