import { ACTIVITY_KINDS } from "@lednacek/domain/vocabulary";
import { z } from "zod";

import type { Activity } from "./activity";
import {
  idSchema,
  latitudeSchema,
  lineSchema,
  longitudeSchema,
  orEmpty,
  wholeNumberSchema,
} from "./fields";

export const MAX_SEARCH_LENGTH = 100;
export const MAX_FOUND_ACTIVITIES = 100;

export const discoverQuerySchema = z.object({
  q: lineSchema({ min: 0, max: MAX_SEARCH_LENGTH }).default(""),
  kind: orEmpty(z.enum(ACTIVITY_KINDS)),
  north: latitudeSchema.default(90),
  south: latitudeSchema.default(-90),
  east: longitudeSchema.default(180),
  west: longitudeSchema.default(-180),
  limit: wholeNumberSchema({ min: 1, max: MAX_FOUND_ACTIVITIES }).default(30),
  /** The `nextCursor` of the page before. */
  cursor: orEmpty(idSchema),
});

export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;

export type FoundActivity = Pick<
  Activity,
  | "id"
  | "name"
  | "kind"
  | "kindLabel"
  | "visibility"
  | "placeName"
  | "lat"
  | "lng"
  | "memberCount"
>;

export type DiscoverPage = {
  activities: FoundActivity[];
  nextCursor: string | null;
};
