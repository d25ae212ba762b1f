import type { PixelSize } from "@lednacek/mobile/src/device/Device";
import type {
  MapCircle,
  MapViewProps,
} from "@lednacek/mobile/src/device/MapViewProps";
import { type PointerEvent, useEffect, useEffectEvent, useState } from "react";

import { makeProjection } from "./mapProjection";

const TAP_SLOP = 5;
const CLOSEST_M = 25;
const FARTHEST_M = 500_000;

type Drag = { startX: number; startY: number; x: number; y: number };

export function useBrowserMap(
  { focus, onPress, onRegionChange }: MapViewProps,
  size: PixelSize,
) {
  const [camera, setCamera] = useState(focus);
  const [drag, setDrag] = useState<Drag | null>(null);
  const resting = makeProjection(camera, size);
  const dragged = drag && {
    ...camera,
    ...resting.toPoint(size.width / 2 - drag.x, size.height / 2 - drag.y),
  };

  function moveTo(next: MapCircle) {
    setCamera(next);
    onRegionChange?.(makeProjection(next, size).bounds);
  }

  const followFocus = useEffectEvent(moveTo);
  useEffect(() => followFocus(focus), [focus]);

  return {
    projection: dragged ? makeProjection(dragged, size) : resting,
    zoom(factor: number) {
      const wanted = camera.radiusM / factor;
      moveTo({
        ...camera,
        radiusM: Math.min(FARTHEST_M, Math.max(CLOSEST_M, wanted)),
      });
    },
    pointerHandlers: {
      onPointerDown(event: PointerEvent) {
        event.currentTarget.setPointerCapture(event.pointerId);
        setDrag({ startX: event.clientX, startY: event.clientY, x: 0, y: 0 });
      },
      onPointerMove({ clientX, clientY }: PointerEvent) {
        if (drag)
          setDrag({
            ...drag,
            x: clientX - drag.startX,
            y: clientY - drag.startY,
          });
      },
      onPointerUp({ nativeEvent }: PointerEvent) {
        if (!drag || !dragged) return;
        setDrag(null);
        if (Math.hypot(drag.x, drag.y) > TAP_SLOP) moveTo(dragged);
        else
          onPress?.(resting.toPoint(nativeEvent.offsetX, nativeEvent.offsetY));
      },
    },
  };
}
