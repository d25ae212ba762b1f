import { MAX_ENTRY_PHOTOS } from "@lednacek/types/diary";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { Field } from "../../components/form/Field";
import { Photo } from "./Photo";
import { PhotoTile } from "./PhotoTile";
import { UploadTile } from "./UploadTile";
import type { PhotoPickerState } from "./usePhotoPicker";

type PhotoPickerProps = { picker: PhotoPickerState; error: string | undefined };

export function PhotoPicker({ picker, error }: PhotoPickerProps) {
  const { t } = useTranslation("photo");
  const { photoIds, uploads } = picker;
  const count = photoIds.length + uploads.length;

  return (
    <Field
      label={t("title")}
      counter={`${count}/${MAX_ENTRY_PHOTOS}`}
      error={picker.problem ?? error}
    >
      {count > 0 && (
        <View className="-mx-1 flex-row flex-wrap">
          {photoIds.map((photoId, index) => (
            <PhotoTile
              key={photoId}
              number={index + 1}
              onRemove={() => picker.remove(photoId)}
            >
              <Photo
                photoId={photoId}
                label={t("numbered", { number: index + 1 })}
                style={StyleSheet.absoluteFill}
              />
            </PhotoTile>
          ))}
          {uploads.map((upload, index) => (
            <UploadTile
              key={upload.photo.uri}
              upload={upload}
              number={photoIds.length + index + 1}
              onRetry={() => picker.send(upload.photo)}
              onRemove={() => picker.drop(upload.photo)}
            />
          ))}
        </View>
      )}
      {picker.hasRoom && (
        <Button
          saves
          variant="secondary"
          icon={ImagePlus}
          label={t("add")}
          onPress={picker.pick}
        />
      )}
    </Field>
  );
}
