/** A set of array indexes, 32 to a word. Bitsets that are combined have the same length. */
export type Bitset = Int32Array;

const WORD_SIZE = 32;

export function createBitset(size: number): Bitset {
  return new Int32Array(Math.ceil(size / WORD_SIZE));
}

function createFullBitset(size: number): Bitset {
  const bitset = createBitset(size).fill(-1);
  const lastWordSize = size % WORD_SIZE;
  if (lastWordSize > 0) bitset[bitset.length - 1] = (1 << lastWordSize) - 1;
  return bitset;
}

export function addIndex(bitset: Bitset, index: number): void {
  bitset[index >>> 5]! |= 1 << (index & 31);
}

export function uniteBitsets(size: number, bitsets: readonly Bitset[]): Bitset {
  const union = createBitset(size);
  for (const bitset of bitsets) {
    for (let word = 0; word < union.length; word++) union[word]! |= bitset[word]!;
  }
  return union;
}

export function intersectBitsets(size: number, bitsets: readonly Bitset[]): Bitset {
  const intersection = createFullBitset(size);
  for (const bitset of bitsets) {
    for (let word = 0; word < intersection.length; word++) intersection[word]! &= bitset[word]!;
  }
  return intersection;
}

export function countCommonIndexes(a: Bitset, b: Bitset): number {
  let count = 0;
  for (let word = 0; word < a.length; word++) {
    // `bits & (bits - 1)` clears the lowest set bit.
    for (let bits = a[word]! & b[word]!; bits !== 0; bits &= bits - 1) count++;
  }
  return count;
}

/** Returns the items whose indexes are in `bitset`, in their order in `items`. */
export function selectItems<T>(items: readonly T[], bitset: Bitset): T[] {
  const selected: T[] = [];
  for (let word = 0; word < bitset.length; word++) {
    for (let bits = bitset[word]!; bits !== 0; bits &= bits - 1) {
      const lowestBit = WORD_SIZE - 1 - Math.clz32(bits & -bits);
      selected.push(items[word * WORD_SIZE + lowestBit]!);
    }
  }
  return selected;
}
