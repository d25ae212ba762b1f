import FileText from "lucide-react-native/icons/file-text";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";

import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { useOpenPage } from "./useOpenPage";

export function LegalRows() {
  const { t } = useTranslation("legal");
  const openPage = useOpenPage();

  return (
    <RowGroup>
      <Row
        icon={LockKeyhole}
        title={t("privacy.title")}
        onPress={() => openPage("/privacy")}
      />
      <Row
        icon={FileText}
        title={t("terms.title")}
        onPress={() => openPage("/terms")}
      />
      <Row
        icon={Mail}
        title={t("contact.title")}
        onPress={() => openPage("/contact")}
      />
    </RowGroup>
  );
}
