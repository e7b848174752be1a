/** The middle one of `values`, or the greater of the middle two. Undefined when there are none. */
export function findMedian(values: readonly number[]): number | undefined {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}
