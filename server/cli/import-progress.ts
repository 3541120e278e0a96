import cliProgress from 'cli-progress';
import {
  importRegion,
  type ImportRequest,
  type ImportStage,
} from '../region/import-region';

/** The percentages of the bar that each stage fills, by its usual time. */
const STAGE_SPANS: Record<ImportStage, [from: number, to: number]> = {
  Reading: [0, 45],
  Addresses: [45, 55],
  'Map tiles': [55, 85],
  Roads: [85, 100],
};

/** Shows a bar on a terminal, and a line every few seconds in a log. */
export async function importWithProgress(request: ImportRequest) {
  const bar = new cliProgress.SingleBar(
    {
      format: '{bar} {percentage}% {stage}',
      noTTYOutput: true,
      notTTYSchedule: 10_000,
      clearOnComplete: true,
      linewrap: true,
    },
    cliProgress.Presets.shades_classic,
  );
  try {
    return await importRegion({
      ...request,
      onProgress(stage, share) {
        if (!bar.isActive) {
          bar.start(100, 0, { stage });
        }
        const [from, to] = STAGE_SPANS[stage];
        bar.update(from + (to - from) * share, { stage });
      },
    });
  } finally {
    bar.stop();
  }
}
