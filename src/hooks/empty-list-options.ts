/**
 * Query options that replace a list with an empty one and read nothing, so that a lookup without
 * an id does not load a whole table.
 */
export const EMPTY_LIST_OPTIONS = { queryKey: ['emptyList'], queryFn: () => [], initialData: [] };
