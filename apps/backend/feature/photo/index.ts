import type { Feature } from "../feature";
import { removeAbandonedPhotosJob, removeStrayFilesJob } from "./photoJobs";

export const photoFeature: Feature = {
  jobs: [removeStrayFilesJob, removeAbandonedPhotosJob],
};
