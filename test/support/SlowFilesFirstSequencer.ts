import { partition } from 'es-toolkit';
import { BaseSequencer } from 'vitest/node';

const slowFilePattern = /\/(visibility|outboxFaults|scenarios|release)\.test\.ts$/;

/** With no cached durations Vitest starts the largest files first, but the slowest ones are small. */
export class SlowFilesFirstSequencer extends BaseSequencer {
  override async sort(files) {
    const [slowFiles, otherFiles] = partition(await super.sort(files), ({ moduleId }) =>
      slowFilePattern.test(moduleId),
    );
    // A worker is reused only for consecutive files of one project.
    return [...slowFiles, ...otherFiles].sort((a, b) =>
      a.project.name.localeCompare(b.project.name),
    );
  }
}
