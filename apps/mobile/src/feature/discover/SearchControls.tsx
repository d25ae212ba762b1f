import { ACTIVITY_KINDS } from "@lednacek/domain/vocabulary";
import { MAX_SEARCH_LENGTH } from "@lednacek/types/discover";
import Magnifier from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "../../components/ChipGroup";
import { Input } from "../../components/form/Input";
import { IconButton } from "../../components/IconButton";
import type { Search } from "./discoverQueries";

type SearchControlsProps = {
  search: Search;
  onChange: (search: Search) => void;
};

export function SearchControls({ search, onChange }: SearchControlsProps) {
  const { t } = useTranslation("discover");
  const setText = (text: string) => onChange({ ...search, q: text });

  return (
    <>
      <Input
        label={t("search")}
        icon={Magnifier}
        placeholder={t("placeholder")}
        value={search.q}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        trailing={
          search.q !== "" && (
            <IconButton
              icon={X}
              tone="muted"
              label={t("clear")}
              onPress={() => setText("")}
            />
          )
        }
      />
      <ChipGroup
        scrolls
        label={t("kind")}
        options={[null, ...ACTIVITY_KINDS].map((value) => ({
          value,
          label: t(value ?? "all"),
        }))}
        value={search.kind}
        onChange={(kind) => onChange({ ...search, kind })}
      />
    </>
  );
}
