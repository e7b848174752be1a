/** The largest difference in one channel between the RGB colours that start at the two offsets. */
export function getColorDistance(
  first: ArrayLike<number>,
  second: ArrayLike<number>,
  firstOffset = 0,
  secondOffset = 0,
): number {
  let distance = 0;
  for (let channel = 0; channel < 3; channel++) {
    const difference = (first[firstOffset + channel] ?? 0) - (second[secondOffset + channel] ?? 0);
    distance = Math.max(distance, Math.abs(difference));
  }
  return distance;
}
