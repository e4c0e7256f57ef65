import type {Segment} from './plan';

export type HasKind = Pick<Segment, 'kind'>;

export function isRepeatedSegment({kind}: HasKind): boolean {
  return kind === 'work' || kind === 'recover';
}

/** Returns the running order: warm-ups, the repeated block, then cool-downs. */
export function expandSegments<Item extends HasKind>({
  segments,
  repeats,
}: {
  segments: Item[];
  repeats: number;
}): Item[] {
  const repeatedBlock = segments.filter(isRepeatedSegment);
  return [
    ...segments.filter(segment => segment.kind === 'warmup'),
    ...Array.from({length: repeats}, () => repeatedBlock).flat(),
    ...segments.filter(segment => segment.kind === 'cooldown'),
  ];
}
