import type {PlanSettings, Segment} from './plan';

export function isRepeatedSegment({kind}: Pick<Segment, 'kind'>): boolean {
  return kind === 'work' || kind === 'recover';
}

/** Returns the running order: warm-ups, the repeated block, then cool-downs. */
export function expandSegments({
  segments,
  repeats,
}: Pick<PlanSettings, 'segments' | 'repeats'>): Segment[] {
  const repeatedBlock = segments.filter(isRepeatedSegment);
  return [
    ...segments.filter(segment => segment.kind === 'warmup'),
    ...Array.from({length: repeats}, () => repeatedBlock).flat(),
    ...segments.filter(segment => segment.kind === 'cooldown'),
  ];
}
