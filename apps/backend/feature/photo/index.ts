import type { Feature } from "../feature";
import { removeAbandonedPhotosJob, removeStrayFilesJob } from "./photoJobs";
import { makePhotoRoute } from "./photoRoute";

export const photoFeature: Feature = {
  routes: [makePhotoRoute],
  jobs: [removeStrayFilesJob, removeAbandonedPhotosJob],
};
