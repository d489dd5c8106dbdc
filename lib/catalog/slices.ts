// A pause can cost a frame, so there are few: a third of any step costs less than the reply's
// `JSON.parse`.
const SLICE_COUNT = 3;
const MIN_SLICE_LENGTH = 150;
const MAX_SLICE_LENGTH = 10_000;

/** Calls `visit` for each item, letting touches and rendering run between slices of a long array. */
export async function visitInSlices<T>(
  items: readonly T[],
  visit: (item: T, index: number) => void,
): Promise<void> {
  const evenLength = Math.ceil(items.length / SLICE_COUNT);
  const sliceLength = Math.min(Math.max(evenLength, MIN_SLICE_LENGTH), MAX_SLICE_LENGTH);
  for (let start = 0; start < items.length; start += sliceLength) {
    if (items.length > sliceLength) await new Promise((resolve) => setTimeout(resolve, 0));
    items.slice(start, start + sliceLength).forEach((item, offset) => visit(item, start + offset));
  }
}
