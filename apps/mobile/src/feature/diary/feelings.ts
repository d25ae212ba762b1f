import { t } from "@lednacek/i18n";
import FaceAngry from "lucide-react-native/icons/face-angry";
import FaceGrinning from "lucide-react-native/icons/face-grinning";
import FaceNeutral from "lucide-react-native/icons/face-neutral";
import FaceFrowning from "lucide-react-native/icons/face-slightly-frowning";
import FaceSmiling from "lucide-react-native/icons/face-slightly-smiling";

export const feelings = [
  { value: 1, icon: FaceAngry, name: t("diary:feeling.1") },
  { value: 2, icon: FaceFrowning, name: t("diary:feeling.2") },
  { value: 3, icon: FaceNeutral, name: t("diary:feeling.3") },
  { value: 4, icon: FaceSmiling, name: t("diary:feeling.4") },
  { value: 5, icon: FaceGrinning, name: t("diary:feeling.5") },
];
