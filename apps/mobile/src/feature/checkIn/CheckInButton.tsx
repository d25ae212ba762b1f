import { useNavigation } from "@react-navigation/native";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";

export function CheckInButton({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation("checkIn");
  const navigation = useNavigation();

  return (
    <Button
      saves
      variant="checkIn"
      icon={MapPinCheck}
      label={t("confirm")}
      onPress={() => navigation.navigate("CheckIn", { sessionId })}
    />
  );
}
