import { MAX_ENTRY_PHOTOS } from "@lednacek/types/diary";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { Field } from "../../components/form/Field";
import { Photo } from "./Photo";
import { PhotoTile } from "./PhotoTile";
import { UploadTile } from "./UploadTile";
import type { PhotoPickerState } from "./usePhotoPicker";

type PhotoPickerProps = { picker: PhotoPickerState; error: string | undefined };

export function PhotoPicker({ picker, error }: PhotoPickerProps) {
  const { t } = useTranslation("photo");
  const { photoIds, uploads, picking } = picker;
  const count = photoIds.length + uploads.list.length;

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
              <Photo photoId={photoId} number={index + 1} />
            </PhotoTile>
          ))}
          {uploads.list.map((upload, index) => (
            <UploadTile
              key={upload.photo.uri}
              upload={upload}
              number={photoIds.length + index + 1}
              onRetry={() => uploads.send(upload)}
              onRemove={() => uploads.drop(upload)}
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
          loading={picking.isPending}
          onPress={picking.mutate}
        />
      )}
    </Field>
  );
}
