import { isTooYoung, needsGuardian } from "@lednacek/domain/age";

import { useToday } from "../../api/useToday";

/** `birthDate` is empty until one is picked. */
export function useAsksForGuardian(birthDate: string): boolean {
  const today = useToday();
  if (!birthDate) return false;
  return needsGuardian(birthDate, today) && !isTooYoung(birthDate, today);
}
