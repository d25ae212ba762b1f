import { ACTIVITY_KINDS } from "@lednacek/domain/vocabulary";
import { MAX_SEARCH_LENGTH } from "@lednacek/types/discover";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "../../components/ChipGroup";
import { SearchInput } from "../../components/form/SearchInput";
import type { Search } from "./discoverQueries";

type SearchControlsProps = {
  search: Search;
  onChange: (search: Search) => void;
};

export function SearchControls({ search, onChange }: SearchControlsProps) {
  const { t } = useTranslation("discover");

  return (
    <>
      <SearchInput
        label={t("search")}
        placeholder={t("placeholder")}
        value={search.q}
        onChangeText={(text) => onChange({ ...search, q: text })}
        maxLength={MAX_SEARCH_LENGTH}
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
