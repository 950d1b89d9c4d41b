import { fieldOverrides, indexes } from '../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

/** Expands a filter into its alternatives, each a list of conditions that must all hold. */
function listConjunctions(filter) {
  if (!filter) return [[]];
  if (!filter.compositeFilter) return [[filter.fieldFilter ?? filter.unaryFilter]];
  const operands = filter.compositeFilter.filters.map(listConjunctions);
  if (filter.compositeFilter.op === 'OR') return operands.flat();
  return operands.reduce((lefts, rights) =>
    lefts.flatMap((left) => rights.map((right) => [...left, ...right])),
  );
}

function describeShapes(
  { from: [{ collectionId, allDescendants }], where, orderBy = [] },
  summedFields,
) {
  return listConjunctions(where).map((conditions) => {
    const getFields = (isEquality) =>
      conditions
        .filter(({ op }) => EQUALITY_OPERATORS.includes(op) === isEquality)
        .map(({ field }) => field.fieldPath)
        .sort();

    // Firestore orders by the remaining range fields, by name, in the last explicit direction.
    const directions = new Map(orderBy.map(({ field, direction }) => [field.fieldPath, direction]));
    for (const field of [...getFields(false), ...summedFields]) {
      if (!directions.has(field)) directions.set(field, orderBy.at(-1)?.direction ?? 'ASCENDING');
    }
    directions.delete('__name__');

    return {
      collectionId,
      queryScope: allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
      equalityFields: getFields(true),
      ordering: [...directions],
    };
  });
}

function hasCompositeIndex({ collectionId, queryScope, equalityFields, ordering }) {
  return indexes.some((index) => {
    const prefix = index.fields
      .slice(0, equalityFields.length)
      .map(({ fieldPath }) => fieldPath)
      .sort();
    const suffix = index.fields
      .slice(equalityFields.length)
      .map(({ fieldPath, order }) => [fieldPath, order]);
    return (
      index.collectionGroup === collectionId &&
      index.queryScope === queryScope &&
      prefix.join() === equalityFields.join() &&
      suffix.join() === ordering.join()
    );
  });
}

/** Firestore merges single-field indexes for equalities alone, or uses one for one ordered field. */
function hasSingleFieldIndexes({ collectionId, queryScope, equalityFields, ordering }) {
  const fields = [...equalityFields, ...ordering.map(([field]) => field)];
  if (ordering.length > 0 && fields.length > 1) return false;
  return fields.every((field) => {
    const override = fieldOverrides.find(
      ({ collectionGroup, fieldPath }) =>
        collectionGroup === collectionId && `${field}.`.startsWith(`${fieldPath}.`),
    );
    return override
      ? override.indexes.some((index) => index.queryScope === queryScope)
      : queryScope === 'COLLECTION';
  });
}

/** The shapes that firestore.indexes.json cannot serve, for a request in Firestore's wire format. */
export function findUnindexedShapes(request) {
  const { structuredQuery, aggregations = [] } = request.structuredAggregationQuery ?? request;
  if (!structuredQuery) return [];
  const summedFields = aggregations.flatMap(({ sum }) => (sum ? [sum.field.fieldPath] : []));
  return describeShapes(structuredQuery, summedFields).filter(
    (shape) => !hasCompositeIndex(shape) && !hasSingleFieldIndexes(shape),
  );
}
