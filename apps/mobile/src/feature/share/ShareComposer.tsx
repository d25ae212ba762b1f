import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { Screen } from "../../components/Screen";
import { Segmented } from "../../components/Segmented";
import { CardPreview } from "./CardPreview";
import {
  IMAGE_FORMATS,
  IMAGE_PIXELS,
  type ImageFormat,
} from "./card/cardMetrics";
import { ShareCard } from "./card/ShareCard";
import { PhotoChoices } from "./PhotoChoices";
import { describeContent, type ShareContent } from "./shareContent";
import { useBackdropPhoto } from "./useBackdropPhoto";
import { useImageActions } from "./useImageActions";
import { useShownParts } from "./useShownParts";

type ShareComposerProps = {
  content: ShareContent;
  photoIds: string[];
  startsWithPhoto?: boolean;
};

export function ShareComposer({
  content,
  photoIds,
  startsWithPhoto = false,
}: ShareComposerProps) {
  const { t } = useTranslation(["share", "common"]);
  const [format, setFormat] = useState<ImageFormat>("post");
  const photo = useBackdropPhoto(photoIds, startsWithPhoto);
  const hasPhoto = photo.chosen !== undefined;
  const { shown, toggleOf } = useShownParts(content, hasPhoto);
  const { cardRef, saving, sharing } = useImageActions(IMAGE_PIXELS[format]);

  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="secondary"
        icon={Download}
        label={t("save")}
        disabled={photo.isLoading}
        loading={saving.isPending}
        onPress={saving.mutate}
        className="grow"
      />
      <Button
        icon={Share}
        label={t("common:share")}
        disabled={photo.isLoading}
        loading={sharing.isPending}
        onPress={sharing.mutate}
        className="grow-[2]"
      />
    </View>
  );

  return (
    <Screen footer={footer}>
      <CardPreview format={format} description={describeContent(shown)}>
        <ShareCard
          ref={cardRef}
          format={format}
          content={shown}
          photo={photo}
        />
      </CardPreview>
      <Segmented
        label={t("formatLabel")}
        options={IMAGE_FORMATS.map((value) => ({
          value,
          label: t(`format.${value}`),
        }))}
        value={format}
        onChange={setFormat}
      />
      <View className="flex-row flex-wrap gap-2">
        <Chip label={t("part.figures")} {...toggleOf("figures")} />
        <Chip label={t("part.chart")} {...toggleOf("chart")} />
        <Chip
          label={t("part.photo")}
          selected={hasPhoto}
          onPress={photo.toggle}
        />
        <Chip label={t("part.placeName")} {...toggleOf("placeName")} />
      </View>
      {hasPhoto && <PhotoChoices photo={photo} />}
    </Screen>
  );
}
