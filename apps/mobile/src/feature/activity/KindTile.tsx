import type { ActivityKind } from "@lednacek/domain/vocabulary";
import Footprints from "lucide-react-native/icons/footprints";
import Snowflake from "lucide-react-native/icons/snowflake";

import { IconTile } from "../../components/IconTile";

const icons = { coldWater: Snowflake, other: Footprints };

export function KindTile({ kind }: { kind: ActivityKind }) {
  return <IconTile icon={icons[kind]} />;
}
