import { OperatorError } from '../platform/errors';

/** Of a file that is imported whole. Any size can be cut down while it streams. */
export const MAX_WHOLE_FILE_MB = 200;
export const MAX_NODES = 30_000_000;

export const tooLarge = (finding: string) =>
  new OperatorError(
    `${finding}, which is more than one region can hold. Take a part of it with region import --near POSTAL --km 50 or --bbox WEST,SOUTH,EAST,NORTH, or cut the file with osmium extract.`,
  );
