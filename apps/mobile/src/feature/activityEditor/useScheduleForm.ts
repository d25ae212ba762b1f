import type { seasonSchema } from "@lednacek/types/season";
import { useFormContext } from "react-hook-form";
import type { z } from "zod";

/** The dates and rules of whichever form is around: the activity's or a new season's. */
export function useScheduleForm() {
  return useFormContext<z.input<typeof seasonSchema>, unknown>();
}
