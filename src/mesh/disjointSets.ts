/** Union-find over the numbers below a count. Each starts in a set of its own. */
export function createSets(count: number): Uint32Array {
  const parents = new Uint32Array(count);
  for (let member = 0; member < count; member++) parents[member] = member;
  return parents;
}

/** The lowest member of the set. */
export function findSet(parents: Uint32Array, member: number): number {
  let root = member;
  while (parents[root] !== root) root = parents[root] = parents[parents[root]];
  return root;
}

export function joinSets(parents: Uint32Array, a: number, b: number): void {
  const rootA = findSet(parents, a);
  const rootB = findSet(parents, b);
  if (rootA < rootB) parents[rootB] = rootA;
  else parents[rootA] = rootB;
}
