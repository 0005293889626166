export const sumValues = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

export const getMean = (values: number[]): number => sumValues(values) / values.length;

export const getOrThrow = <Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value => {
  const value = map.get(key);
  if (value === undefined) throw new Error('map has no entry for key');
  return value;
};

export const appendToGroup = <Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void => {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
};

export const getAdjacentPairs = <Item>(items: readonly Item[]): [Item, Item][] =>
  items.slice(1).map((item, index) => [items[index] as Item, item]);

/** Returns `startNodes` and every node reachable from them, in breadth-first order. */
export const findReachableNodes = <Node>(startNodes: Node[], getNeighbours: (node: Node) => Node[]): Set<Node> => {
  const reachableNodes = new Set(startNodes);
  // A Set iterator also visits the entries that are added during the iteration.
  for (const node of reachableNodes) {
    for (const neighbour of getNeighbours(node)) reachableNodes.add(neighbour);
  }
  return reachableNodes;
};

export const findConnectedComponents = <Node>(nodes: Node[], getNeighbours: (node: Node) => Node[]): Node[][] => {
  const visitedNodes = new Set<Node>();
  const components: Node[][] = [];
  for (const node of nodes) {
    if (visitedNodes.has(node)) continue;
    const component = [...findReachableNodes([node], getNeighbours)];
    component.forEach((member) => visitedNodes.add(member));
    components.push(component);
  }
  return components;
};
