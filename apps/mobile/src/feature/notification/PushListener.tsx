import { useUser } from "../auth/authQueries";
import { useTokenRegistration } from "./pushQueries";
import { usePushTaps } from "./usePushTaps";

function TokenRegistration() {
  useTokenRegistration();
  return null;
}

export function PushListener() {
  const user = useUser();
  usePushTaps();
  return user ? <TokenRegistration key={user.id} /> : null;
}
