import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { IconButton } from "../IconButton";
import { Input, type InputProps } from "./Input";

type SearchInputProps = InputProps & {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchInput(props: SearchInputProps) {
  const { t } = useTranslation();

  return (
    <Input
      icon={Search}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== "" && (
          <IconButton
            icon={X}
            tone="muted"
            label={t("form.clearSearch")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
