import { OperatorError } from '../platform/errors';

/** Of a file that is imported whole. Any size can be cut down while it streams. */
export const MAX_WHOLE_FILE_MB = 200;
export const MAX_NODES = 30_000_000;

export const tooLarge = (finding: string) =>
  new OperatorError(
    `${finding}, which is more than one region can hold. Import a part of it with --near POSTAL --km 50, or with --bbox WEST,SOUTH,EAST,NORTH.`,
  );
