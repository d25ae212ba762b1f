import { useUser } from "../auth/authQueries";
import { useTokenRegistration } from "./pushQueries";
import { useIncomingPushes } from "./useIncomingPushes";

function TokenRegistration() {
  useTokenRegistration();
  return null;
}

export function PushListener() {
  const user = useUser();
  useIncomingPushes();
  return user ? <TokenRegistration key={user.id} /> : null;
}
