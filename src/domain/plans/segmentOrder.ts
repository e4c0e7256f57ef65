import type {Segment, SegmentKind} from './plan';

type HasKind = Pick<Segment, 'kind'>;

const PHASE_INDEXES: Record<SegmentKind, number> = {
  warmup: 0,
  work: 1,
  recover: 1,
  cooldown: 2,
};

function comparePhases(left: HasKind, right: HasKind): number {
  return PHASE_INDEXES[left.kind] - PHASE_INDEXES[right.kind];
}

/** Puts warm-ups first and cool-downs last, and keeps the order otherwise. */
export function sortByPhase<Item extends HasKind>(segments: Item[]): Item[] {
  return [...segments].sort(
    (left, right) =>
      comparePhases(left, right) ||
      segments.indexOf(left) - segments.indexOf(right),
  );
}

/** Returns null when an index is out of bounds or the phases differ. */
export function swapSegments<Item extends HasKind>(
  segments: Item[],
  firstIndex: number,
  secondIndex: number,
): Item[] | null {
  const first = segments[firstIndex];
  const second = segments[secondIndex];
  if (!first || !second || comparePhases(first, second) !== 0) {
    return null;
  }
  const swapped = [...segments];
  swapped[firstIndex] = second;
  swapped[secondIndex] = first;
  return swapped;
}
