/** A fault in what the operator gave; its message says what to do. */
export class RegionError extends Error {}
