import type { Point } from "@lednacek/domain/distance";

type MapPin = Point & { id: string; label: string };

export type MapCircle = Point & { radiusM: number };

export type MapBounds = {
  north: number;
  south: number;
  east: number;
  west: number;
};

/** The map fills its parent, so give the parent a size. */
export type MapViewProps = {
  accessibilityLabel: string;
  /** The area to show. Each new object moves the map, so keep it in state. */
  focus: MapCircle;
  pins: MapPin[];
  selectedPinId?: string;
  /** The check-in radius. */
  circle?: MapCircle;
  /** False makes a still picture that lets touches through. True unless given. */
  interactive?: boolean;
  onPress?: (point: Point) => void;
  onPinPress?: (pinId: string) => void;
  /** Called with the visible region once the map shows, and after each move. */
  onRegionChange?: (bounds: MapBounds) => void;
};
