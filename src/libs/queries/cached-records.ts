import { replaceEqualDeep, type Query } from '@tanstack/react-query';
import type * as z from 'zod';
import { ApiError } from '../../services/api-error';
import { queryClient, READS } from './query-client';

// Ids are uuids, so one names the same record in every reply, at any depth.

type Node = Record<string, unknown>;

const isNode = (value: unknown): value is Node =>
  typeof value === 'object' && value !== null;

const cachedReads = () =>
  queryClient.getQueryCache().findAll({ queryKey: READS });

function recordsIn(value: unknown, id: string): Node[] {
  if (!isNode(value)) {
    return [];
  }
  return value.id === id
    ? [value]
    : Object.values(value)
        .filter(isNode)
        .flatMap(child => recordsIn(child, id));
}

/** Applies `change` to every object and array, copying only what it alters. */
function rewrite(value: unknown, change: (node: Node) => unknown): unknown {
  if (!isNode(value)) {
    return value;
  }
  let copy: Node | undefined;
  for (const [key, child] of Object.entries(value)) {
    const rewritten = rewrite(child, change);
    if (rewritten !== child) {
      copy ??= Object.assign(Array.isArray(value) ? [] : {}, value);
      copy[key] = rewritten;
    }
  }
  return change(copy ?? value);
}

function rewriteCache(change: (node: Node) => unknown) {
  for (const query of cachedReads()) {
    const data = rewrite(query.state.data, change);
    if (data !== query.state.data) {
      query.setState({ data });
      restartIfFetching(query);
    }
  }
}

/** The reply on its way may be from before the change, and would undo it. */
function restartIfFetching({ queryKey, state }: Query) {
  if (state.fetchStatus === 'fetching') {
    void queryClient.refetchQueries({ queryKey, exact: true });
  }
}

/** The latest cached copy of a record that has all of the schema's fields. */
export function findCached<Schema extends z.ZodType>(
  schema: Schema,
  id: string,
): z.output<Schema> | undefined {
  return cachedReads()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((query): unknown[] => recordsIn(query.state.data, id))
    .find((copy): copy is z.output<Schema> => schema.safeParse(copy).success);
}

export function patchCached<Shape extends { id: string }>(
  idOrIds: string | readonly string[],
  changes: Partial<Shape>,
): void {
  const ids = new Set<unknown>([idOrIds].flat());
  rewriteCache(node =>
    ids.has(node.id) ? replaceEqualDeep(node, { ...node, ...changes }) : node,
  );
}

/** Takes a record out of every cached list. */
export function dropCached(id: string): void {
  const isOther = (entry: unknown) => !isNode(entry) || entry.id !== id;
  rewriteCache(node =>
    Array.isArray(node) && !node.every(isOther) ? node.filter(isOther) : node,
  );
}

/** Fetches again every reply that holds the record. */
export function refreshCached(id: string): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: READS,
    predicate: query => recordsIn(query.state.data, id).length > 0,
  });
}

/** Any other failure keeps what is cached, but a 404 says that it is gone. */
export function forgetWithdrawnRecords(): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    if (event.type !== 'updated' || event.action.type !== 'error') {
      return;
    }
    const { error } = event.action;
    if (error instanceof ApiError && error.status === 404) {
      const [, path, input] = event.query.queryKey;
      event.query.setState({ data: undefined });
      if (String(path).endsWith('/:id')) {
        dropCached(input.params.id);
      }
    }
  });
}
