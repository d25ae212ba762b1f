import List from "lucide-react-native/icons/list";
import FoldedMap from "lucide-react-native/icons/map";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { useDevice } from "../../device/DeviceContext";
import type { ScreenProps } from "../../navigation/routes";
import { DiscoverList } from "./DiscoverList";
import { DiscoverMap } from "./DiscoverMap";
import { SearchControls } from "./SearchControls";
import { useSearch } from "./useSearch";

export function DiscoverScreen({ route }: ScreenProps<"Discover">) {
  const { t } = useTranslation("discover");
  const { MapView } = useDevice();
  const { typed, setTyped, settled } = useSearch(route.params?.kind);
  const [showsMap, setShowsMap] = useState(false);

  const view = {
    search: settled,
    controls: <SearchControls search={typed} onChange={setTyped} />,
    viewSwitch: MapView && (
      <Button
        variant="floating"
        icon={showsMap ? List : FoldedMap}
        label={t(showsMap ? "showList" : "showMap")}
        onPress={() => setShowsMap(!showsMap)}
      />
    ),
  };

  if (showsMap && MapView) return <DiscoverMap MapView={MapView} {...view} />;
  return <DiscoverList {...view} />;
}
