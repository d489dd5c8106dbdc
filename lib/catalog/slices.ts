const SLICE_LENGTH = 400;

/** Calls `visit` for each item, letting touches and rendering run between slices of a long array. */
export async function visitInSlices<T>(
  items: readonly T[],
  visit: (item: T) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_LENGTH) {
    if (items.length > SLICE_LENGTH) await new Promise((resolve) => setTimeout(resolve, 0));
    items.slice(start, start + SLICE_LENGTH).forEach(visit);
  }
}
