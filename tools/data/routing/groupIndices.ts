interface IndexGroups {
  /** All indices, ordered by group and ascending within each group. */
  indices: Int32Array;
  getGroup: (group: number) => Int32Array;
}

/** Puts each index below `itemCount` into the groups that `getGroups` names (counting sort). */
export function groupIndices(
  itemCount: number,
  groupCount: number,
  getGroups: (index: number) => number[],
): IndexGroups {
  const offsets = new Int32Array(groupCount + 1);
  for (let index = 0; index < itemCount; index++) {
    for (const group of getGroups(index)) offsets[group + 1]++;
  }
  for (let group = 0; group < groupCount; group++) offsets[group + 1] += offsets[group];

  const indices = new Int32Array(offsets[groupCount]);
  const cursors = offsets.slice();
  for (let index = 0; index < itemCount; index++) {
    for (const group of getGroups(index)) indices[cursors[group]++] = index;
  }
  return { indices, getGroup: (group) => indices.subarray(offsets[group], offsets[group + 1]) };
}
