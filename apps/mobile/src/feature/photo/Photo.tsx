import { Image, type ImageProps } from "expo-image";

import { useImageSource } from "../../api/useImageSource";

type PhotoProps = Pick<
  ImageProps,
  "style" | "contentFit" | "onLoad" | "onError"
> & {
  photoId: string;
  label: string;
};

export function Photo({ photoId, label, ...image }: PhotoProps) {
  const sourceOf = useImageSource();

  return (
    <Image
      accessible
      role="img"
      accessibilityLabel={label}
      source={sourceOf(`/photos/${photoId}`)}
      // Not on the disk, where it would outlast a sign-out.
      cachePolicy="memory"
      {...image}
    />
  );
}
