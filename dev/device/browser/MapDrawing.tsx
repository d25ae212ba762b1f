import type { MapCircle } from "@lednacek/mobile/src/device/MapViewProps";
import { useId } from "react";

import { BRANIK } from "../../seed/places";
import type { Projection } from "./mapProjection";

const TILE = 600;

type MapDrawingProps = { projection: Projection; circle?: MapCircle };

/** An invented town on a river, repeated so that it moves and zooms with the map. */
export function MapDrawing({ projection, circle }: MapDrawingProps) {
  const patternId = useId();
  const origin = projection.toPixel(BRANIK);
  const zoom = -Math.log2(projection.metresPerPixel);
  const scale = 2 ** (zoom - Math.round(zoom));
  const shift = (pixels: number) => pixels % (TILE * scale);

  return (
    <svg className="device-cover" aria-hidden="true">
      <pattern
        id={patternId}
        width={TILE}
        height={TILE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${shift(origin.x)} ${shift(origin.y)}) scale(${scale}) translate(-330 -300)`}
      >
        <path
          fill="var(--device-park)"
          d="M430 330l110 8-14 120-84-14zM40 70l110-16 10 96-126 20zM170 470h70l10 90h-90z"
        />
        <path
          fill="none"
          stroke="var(--device-water)"
          strokeWidth="84"
          d="M300-60V0c0 70-44 90-44 160s44 80 44 140 36 90 36 150-36 80-36 150v60"
        />
        <g fill="none" stroke="var(--device-road)" strokeLinecap="round">
          <path
            strokeWidth="8"
            d="M0 290c120-14 220 2 330 10s180 0 270-10M180 0c10 160-10 260-30 360s20 160 30 240M420 0c-20 140-24 220-4 340s24 160 4 260"
          />
          <path
            strokeWidth="4"
            d="M0 50l180-20 240 36 180-16M0 190l178-20M402 180l198 10M0 470l150-20M432 470h168M70 286 60 462 80 600M80 0v40M550 0l-20 186 30 110-20 174 10 130"
          />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
      {circle && (
        <circle
          className="device-radius"
          cx={projection.toPixel(circle).x}
          cy={projection.toPixel(circle).y}
          r={circle.radiusM / projection.metresPerPixel}
        />
      )}
    </svg>
  );
}
