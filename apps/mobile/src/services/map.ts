import type { Coordinates } from "@overfence/contract";

export interface MapPin extends Coordinates {
  id: string;
  label: string;
}

/** The map fills its parent. */
export interface AreaMapProps {
  label: string;
  center: Coordinates;
  /** The distance from `center` that is visible in every direction. */
  visibleRadiusKm: number;
  circleRadiusKm?: number;
  pins?: MapPin[];
  selectedPinId?: string;
  onPinPress?(pinId: string): void;
  onPointPress?(point: Coordinates): void;
}
