import {
  createDefaultPlan,
  createPlanDraft,
  PLAN_SCHEMAS,
} from '../../../src/domain/plans/planDraft';
import {createDefaultProfile} from '../../../src/domain/profile';
import {INTERVAL_PLAN} from '../../support/plans';

const DRAFT = createPlanDraft(INTERVAL_PLAN);
const [SEGMENT] = DRAFT.segments;

const parseDraft = changes => PLAN_SCHEMAS.km.safeParse({...DRAFT, ...changes});
const createPace = (minutes, seconds) => ({targetPace: {minutes, seconds}});
const createSegments = count => ({segments: Array(count).fill(SEGMENT)});
const createExtent = extent => ({
  segments: [{...SEGMENT, extent: {...SEGMENT.extent, ...extent}}],
});
const createDuration = (minutes, seconds) =>
  createExtent({mode: 'duration', duration: {minutes, seconds}});
const createMeters = meters => createExtent({mode: 'meters', meters});
const createSegmentPace = (minutes, seconds) => ({
  segments: [{...SEGMENT, ...createPace(minutes, seconds)}],
});

describe.each([
  ['minimum pace', createPace('2', '30'), createPace('2', '29'), 'targetPace'],
  [
    'maximum pace',
    createPace('20', '00'),
    createPace('20', '01'),
    'targetPace',
  ],
  [
    'maximum pace seconds',
    createPace('5', '59'),
    createPace('5', '60'),
    'targetPace',
  ],
  ['minimum tolerance', {tolerance: '5'}, {tolerance: '4'}, 'tolerance'],
  ['maximum tolerance', {tolerance: '120'}, {tolerance: '121'}, 'tolerance'],
  ['minimum name length', {name: 'a'}, {name: ' '}, 'name'],
  [
    'maximum name length',
    {name: 'a'.repeat(40)},
    {name: 'a'.repeat(41)},
    'name',
  ],
  [
    'minimum milestone step',
    {milestoneStep: '0.25'},
    {milestoneStep: '0.24'},
    'milestoneStep',
  ],
  [
    'maximum milestone step',
    {milestoneStep: '5'},
    {milestoneStep: '5.01'},
    'milestoneStep',
  ],
  ['minimum goal', {goal: '0.1'}, {goal: '0.09'}, 'goal'],
  ['maximum goal', {goal: '500'}, {goal: '501'}, 'goal'],
  ['minimum repeats', {repeats: '1'}, {repeats: '0'}, 'repeats'],
  ['maximum repeats', {repeats: '30'}, {repeats: '31'}, 'repeats'],
  ['minimum segment count', createSegments(1), createSegments(0), 'segments'],
  ['maximum segment count', createSegments(20), createSegments(21), 'segments'],
  [
    'minimum segment time',
    createDuration('0', '10'),
    createDuration('0', '09'),
    'segments.0.extent',
  ],
  [
    'maximum segment time',
    createDuration('120', '00'),
    createDuration('120', '01'),
    'segments.0.extent',
  ],
  [
    'minimum segment distance',
    createMeters('50'),
    createMeters('49'),
    'segments.0.extent',
  ],
  [
    'maximum segment distance',
    createMeters('50000'),
    createMeters('50001'),
    'segments.0.extent',
  ],
  [
    'minimum segment pace',
    createSegmentPace('2', '30'),
    createSegmentPace('2', '29'),
    'segments.0.targetPace',
  ],
  [
    'maximum segment pace',
    createSegmentPace('20', '00'),
    createSegmentPace('20', '01'),
    'segments.0.targetPace',
  ],
])('%s', (_, validChanges, invalidChanges, fieldPath) => {
  test('accepts the limit', () => {
    expect(parseDraft(validChanges).error).toBeUndefined();
  });

  test('reports a value beyond the limit on its field', () => {
    const {issues} = parseDraft(invalidChanges).error;

    expect(issues.map(issue => issue.path.join('.'))).toEqual([fieldPath]);
  });
});

test.each(['21,1', '21.1', ' 21.1 '])(
  'reads the goal "%s" as 21,100 m',
  goal => {
    expect(parseDraft({goal}).data.goalDistanceM).toBe(21_100);
  },
);

test('reads a blank goal as no goal', () => {
  expect(parseDraft({goal: ' '}).data.goalDistanceM).toBeNull();
});

test.each(['ten', '1.2.3', '-5', '1e2'])('rejects the goal "%s"', goal => {
  expect(parseDraft({goal}).success).toBe(false);
});

test('counts an emoji as one character of a name', () => {
  expect(parseDraft({name: '🏃'.repeat(40)}).success).toBe(true);
});

test('reads empty seconds as zero', () => {
  expect(parseDraft(createPace('6', '')).data.targetPaceSec).toBe(360);
});

test('accepts 90 in the seconds of a segment duration', () => {
  expect(parseDraft(createDuration('', '90')).data.segments[0].amount).toBe(90);
});

test('ignores the hidden interval fields of a steady plan', () => {
  const {data} = parseDraft({
    type: 'steady',
    repeats: '',
    ...createMeters('1'),
  });

  expect(data).toMatchObject({repeats: 1, segments: []});
});

test('leaves an unedited plan in miles unchanged', () => {
  const plan = {
    ...INTERVAL_PLAN,
    unit: 'mi',
    goalDistanceM: 13.1 * 1609.344,
    segments: [
      {
        kind: 'work',
        measure: 'distance',
        amount: 0.25 * 1609.344,
        targetPaceSec: 480,
      },
      {kind: 'recover', measure: 'distance', amount: 400, targetPaceSec: null},
    ],
  };

  expect(plan).toMatchObject(PLAN_SCHEMAS.mi.parse(createPlanDraft(plan)));
});

test('creates a valid default plan when a unit change puts the pace beyond its limit', () => {
  const profile = {
    ...createDefaultProfile('km'),
    defaultPaceSec: 1200,
    defaultToleranceSec: 120,
    unit: 'mi',
  };

  const draft = createPlanDraft(createDefaultPlan(profile));

  expect(PLAN_SCHEMAS.mi.safeParse(draft).error).toBeUndefined();
});
