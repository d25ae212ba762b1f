import Info from "lucide-react-native/icons/info";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { HeaderButtons } from "../../components/HeaderButtons";
import { IconButton } from "../../components/IconButton";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";

/** A button in the header, and the explanation that it opens. */
export function AboutScore() {
  const { t } = useTranslation("ranking");
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <HeaderButtons>
        <IconButton
          icon={Info}
          label={t("about.title")}
          onPress={() => setIsOpen(true)}
        />
      </HeaderButtons>
      {isOpen && (
        <Sheet title={t("about.title")} onClose={() => setIsOpen(false)}>
          <Text>{t("about.share")}</Text>
          <Text>{t("about.cancelled")}</Text>
        </Sheet>
      )}
    </>
  );
}
