import { Image } from "expo-image";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

import { IconButton } from "../../components/IconButton";
import type { BackdropPhoto } from "./useBackdropPhoto";

export function PhotoChoices({ photo }: { photo: BackdropPhoto }) {
  const { t } = useTranslation("share");
  const chosenUri = photo.chosen?.uri;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
    >
      <View
        role="radiogroup"
        aria-label={t("photo.choose")}
        className="flex-row items-center gap-1 px-4"
      >
        <IconButton
          icon={ImagePlus}
          tone="brand"
          label={t("photo.fromPhone")}
          onPress={photo.pickFromPhone}
          className="mr-1 rounded-control bg-brand-soft"
        />
        {photo.choices.map((choice, index) => (
          <Pressable
            key={choice.uri}
            role="radio"
            aria-label={t("photo.numbered", { number: index + 1 })}
            aria-checked={choice.uri === chosenUri}
            onPress={() => photo.choose(choice)}
            className={`h-14 w-14 rounded-card border-2 p-0.5 active:opacity-70 ${choice.uri === chosenUri ? "border-brand" : "border-transparent"}`}
          >
            <View className="flex-1 overflow-hidden rounded-control bg-sunken">
              <Image source={choice} cachePolicy="memory" style={{ flex: 1 }} />
            </View>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}
