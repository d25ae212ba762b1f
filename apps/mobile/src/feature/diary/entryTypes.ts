import { ENTRY_TYPES, type EntryType } from "@lednacek/domain/vocabulary";
import { t } from "@lednacek/i18n";
import Bath from "lucide-react-native/icons/bath";
import ShowerHead from "lucide-react-native/icons/shower-head";
import Waves from "lucide-react-native/icons/waves-horizontal";

import type { Glyph } from "../../components/Icon";

export const entryTypeIcons: Record<EntryType, Glyph> = {
  outdoorSwim: Waves,
  bath: Bath,
  shower: ShowerHead,
};

export const entryTypeOptions = ENTRY_TYPES.map((type) => ({
  value: type,
  label: t(`diary:shortType.${type}`),
}));
