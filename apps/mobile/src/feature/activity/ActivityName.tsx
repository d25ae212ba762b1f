import { Text } from "../../components/Text";

/** Says which activity a screen is about, under the screen's own title. */
export function ActivityName({ name }: { name: string }) {
  return <Text tone="muted">{name}</Text>;
}
