import {
  expandSegments,
  type HasKind,
  isRepeatedSegment,
} from './segmentSequence';

function isSamePhase(left: HasKind, right: HasKind): boolean {
  return (
    left.kind === right.kind ||
    (isRepeatedSegment(left) && isRepeatedSegment(right))
  );
}

/** Puts warm-ups first and cool-downs last, and keeps the order otherwise. */
export function sortByPhase<Item extends HasKind>(segments: Item[]): Item[] {
  return expandSegments({segments, repeats: 1});
}

/** Returns null when an index is out of bounds or the phases differ. */
export function swapSegments<Item extends HasKind>(
  segments: Item[],
  firstIndex: number,
  secondIndex: number,
): Item[] | null {
  const first = segments[firstIndex];
  const second = segments[secondIndex];
  if (!first || !second || !isSamePhase(first, second)) {
    return null;
  }
  const swapped = [...segments];
  swapped[firstIndex] = second;
  swapped[secondIndex] = first;
  return swapped;
}
