import Pencil from "lucide-react-native/icons/pencil";
import Thermometer from "lucide-react-native/icons/thermometer";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";

/** A read-only diary gives no `onEdit`. */
export function NothingMeasured({ onEdit }: { onEdit?: () => void }) {
  const { t } = useTranslation("diary");

  return (
    <EmptyState
      compact
      icon={Thermometer}
      title={t("nothingMeasured.title")}
      text={t("nothingMeasured.text")}
    >
      {onEdit && (
        <Button
          variant="secondary"
          icon={Pencil}
          label={t("nothingMeasured.fill")}
          onPress={onEdit}
        />
      )}
    </EmptyState>
  );
}
