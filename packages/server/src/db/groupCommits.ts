// Commits the work of one event-loop turn together, so that many requests share
// one wait for the disk.

import type { Db } from './database';

interface Job {
  work: () => void;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** The promise resolves once `work` is on disk. Work rolled back may run again. */
export function groupCommits(db: Db): (work: () => void) => Promise<void> {
  const waiting: Job[] = [];

  function commit(jobs: Job[]) {
    try {
      db.transaction(() => jobs.forEach(job => job.work()));
      jobs.forEach(job => job.resolve());
    } catch (error) {
      // Each is tried alone, so that only the one at fault fails.
      if (jobs.length > 1) jobs.forEach(job => commit([job]));
      else jobs[0].reject(error);
    }
  }

  return work =>
    new Promise((resolve, reject) => {
      if (waiting.length === 0) setImmediate(() => commit(waiting.splice(0)));
      waiting.push({ work, resolve, reject });
    });
}
