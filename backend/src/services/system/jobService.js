import { unlockPoolJobs } from "../../repositories/system/jobRepository.js";

/** Returns the unfinished jobs of a stopped worker pool to the queue. */
export async function releasePoolJobs({ database }, { poolId }) {
  await unlockPoolJobs(database, poolId);
}
