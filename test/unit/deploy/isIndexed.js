const EQUALITY = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];

function filtersIn(where) {
  if (!where) return [];
  const { op, field, filters } = where.compositeFilter ?? where.fieldFilter ?? where.unaryFilter;
  if (op === 'OR' || op.startsWith('ARRAY')) throw new Error(`Teach isIndexed about ${op}.`);
  return filters?.flatMap(filtersIn) ?? [{ path: field.fieldPath, equal: EQUALITY.includes(op) }];
}

/** The fields that a query holds `equal`, and those that it reads in `sorted` order. */
function shapeOf(query) {
  const { from, where, orderBy = [] } = query.toStructuredQuery();
  const filters = filtersIn(where);
  const sorted = new Map(orderBy.map(({ field, direction }) => [field.fieldPath, direction]));
  const idOrder = sorted.get('__name__');
  sorted.delete('__name__');
  const lastOrder = [...sorted.values()].at(-1) ?? 'ASCENDING';
  for (const { path, equal } of filters) {
    if (!equal && !sorted.has(path)) sorted.set(path, lastOrder);
  }
  // Every index ends with the document's id, in the direction of its last field.
  if (idOrder && idOrder !== lastOrder) sorted.set('__name__', idOrder);
  return {
    collection: from[0].collectionId,
    scope: from[0].allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
    equal: filters.filter(({ equal }) => equal).map(({ path }) => [path, 'ASCENDING']),
    sorted: [...sorted],
  };
}

/** Whether Firestore could answer `query` with the indexes of a firestore.indexes.json. */
export function isIndexed(query, { indexes, fieldOverrides }) {
  const { collection, scope, equal, sorted } = shapeOf(query);
  const needed = [...equal, ...sorted];
  const ours = ({ collectionGroup }) => collectionGroup === collection;

  function hasOwnIndex([path, order]) {
    const parents = path.split('.').map((_, depth, parts) => parts.slice(0, depth + 1).join('.'));
    const override = ['*', ...parents]
      .map((name) => fieldOverrides.filter(ours).find(({ fieldPath }) => fieldPath === name))
      .findLast(Boolean);
    if (!override) return scope === 'COLLECTION';
    return override.indexes.some((index) => index.queryScope === scope && index.order === order);
  }

  const isComposite = ({ queryScope, fields }) =>
    queryScope === scope &&
    fields.map(({ fieldPath, order }) => [fieldPath, order]).join() === needed.join();

  // Firestore merges single-field indexes only for equality.
  const mergeable = sorted.length === 0 || needed.length === 1;
  return (mergeable && needed.every(hasOwnIndex)) || indexes.filter(ours).some(isComposite);
}
