import {LIMITS} from '../../../src/domain/limits';
import {INTERVAL_TEMPLATES} from '../../../src/domain/plans/intervalTemplates';
import {
  createPlanDraft,
  PLAN_SCHEMAS,
} from '../../../src/domain/plans/planDraft';
import {estimateIntervalPlan} from '../../../src/domain/plans/planEstimate';
import {
  sortByPhase,
  swapSegments,
} from '../../../src/domain/plans/segmentOrder';
import {expandSegments} from '../../../src/domain/plans/segmentSequence';
import {INTERVAL_PLAN} from '../../support/plans';

const createSegments = (...kinds) => kinds.map(kind => ({kind}));

test('runs warm-ups and cool-downs once, around the repeated block', () => {
  const segments = createSegments('warmup', 'work', 'recover', 'cooldown');

  expect(expandSegments({segments, repeats: 2})).toEqual(
    createSegments('warmup', 'work', 'recover', 'work', 'recover', 'cooldown'),
  );
});

test('sorts by phase and keeps the order of the repeated block', () => {
  expect(
    sortByPhase(createSegments('cooldown', 'recover', 'work', 'warmup')),
  ).toEqual(createSegments('warmup', 'recover', 'work', 'cooldown'));
});

test('swaps two segments of one phase', () => {
  expect(swapSegments(createSegments('work', 'recover'), 0, 1)).toEqual(
    createSegments('recover', 'work'),
  );
});

test('refuses to swap segments of different phases', () => {
  expect(swapSegments(createSegments('warmup', 'work'), 0, 1)).toBeNull();
});

test('estimates a segment without a target at the pace of the plan', () => {
  const {durationSec, distanceM} = estimateIntervalPlan(INTERVAL_PLAN);

  expect(durationSec).toBe(360);
  expect(distanceM).toBeCloseTo(600 + 500);
});

describe.each(INTERVAL_TEMPLATES)('the $name template', template => {
  test.each([LIMITS.paceSec.min, LIMITS.paceSec.max])(
    'is valid for a steady pace of %d s',
    paceSec => {
      const draft = createPlanDraft({
        ...INTERVAL_PLAN,
        ...template.createStructure(paceSec),
      });

      expect(PLAN_SCHEMAS.km.safeParse(draft).error).toBeUndefined();
    },
  );
});
