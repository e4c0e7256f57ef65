import {roundToPaceStep} from '../defaultPace';
import type {PlanSettings, Segment, SegmentKind} from './plan';

export type IntervalStructure = Pick<PlanSettings, 'repeats' | 'segments'>;

export interface IntervalTemplate {
  name: string;
  /** `paceSec` is the runner's steady pace, from which work targets derive. */
  createStructure(paceSec: number): IntervalStructure;
}

const REPETITION_PACE_RATIO = 0.85;
const TEMPO_PACE_RATIO = 0.92;

function createTimedSegment(
  kind: SegmentKind,
  durationSec: number,
  targetPaceSec: number | null = null,
): Segment {
  return {kind, measure: 'time', amount: durationSec, targetPaceSec};
}

export function createDefaultSegment(paceSec: number): Segment {
  return createTimedSegment('work', 60, paceSec);
}

/** The structure of a plan that has just become an interval plan. */
export function createDefaultStructure(paceSec: number): IntervalStructure {
  return {
    repeats: 3,
    segments: [
      createDefaultSegment(paceSec),
      createTimedSegment('recover', 60),
    ],
  };
}

export const INTERVAL_TEMPLATES: IntervalTemplate[] = [
  {
    name: 'Run/walk',
    createStructure: paceSec => ({
      repeats: 8,
      segments: [
        createTimedSegment('warmup', 300),
        createTimedSegment('work', 60, paceSec),
        createTimedSegment('recover', 90),
        createTimedSegment('cooldown', 300),
      ],
    }),
  },
  {
    name: '8 × 400 m',
    createStructure: paceSec => ({
      repeats: 8,
      segments: [
        createTimedSegment('warmup', 600),
        {
          kind: 'work',
          measure: 'distance',
          amount: 400,
          targetPaceSec: roundToPaceStep(paceSec * REPETITION_PACE_RATIO),
        },
        createTimedSegment('recover', 90),
        createTimedSegment('cooldown', 600),
      ],
    }),
  },
  {
    name: 'Tempo',
    createStructure: paceSec => ({
      repeats: 1,
      segments: [
        createTimedSegment('warmup', 600),
        createTimedSegment(
          'work',
          1200,
          roundToPaceStep(paceSec * TEMPO_PACE_RATIO),
        ),
        createTimedSegment('cooldown', 600),
      ],
    }),
  },
];
