import type {Plan} from '../../src/domain/plans/plan';

export const STEADY_PLAN: Plan = {
  id: 'steady-plan',
  name: 'Easy 5K',
  type: 'steady',
  unit: 'km',
  targetPaceSec: 360,
  toleranceSec: 15,
  goalDistanceM: 5000,
  milestoneStep: 1,
  repeats: 1,
  segments: [],
  createdAtMs: 1000,
  updatedAtMs: 1000,
};

/** 3 × (work 60 s, recover 60 s). */
export const INTERVAL_PLAN: Plan = {
  ...STEADY_PLAN,
  id: 'interval-plan',
  name: 'Minute repeats',
  type: 'interval',
  goalDistanceM: null,
  repeats: 3,
  segments: [
    {kind: 'work', measure: 'time', amount: 60, targetPaceSec: 300},
    {kind: 'recover', measure: 'time', amount: 60, targetPaceSec: null},
  ],
};
