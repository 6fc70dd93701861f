import { roundCoordinates, type Area, type Coordinates, type Place } from "@overfence/contract";
import { useRef, useState } from "react";
import { useResolveArea } from "../../api/places";
import type { LocationService } from "../../services/location";
import { useServices } from "../../services/services";
import { showErrorToast } from "../toast";

const LOCATION_TIMEOUT_MS = 10_000;

type SelectionMode = "idle" | "locating" | "searching" | "locationFailed";

interface AreaSelection {
  mode: SelectionMode;
  openSearch(): void;
  selectPlace(place: Place): void;
  selectPoint(point: Coordinates): Promise<void>;
  selectDeviceLocation(): Promise<void>;
}

/** Resolves with null when permission is denied, or there is no fix within LOCATION_TIMEOUT_MS. */
async function findDevicePosition(locationService: LocationService): Promise<Coordinates | null> {
  if (!(await locationService.requestPermission())) return null;
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS);
    void locationService
      .getCurrentPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function useAreaSelection(onChange: (area: Area) => void): AreaSelection {
  const services = useServices();
  const resolveArea = useResolveArea();
  const [mode, setMode] = useState<SelectionMode>("idle");
  const latestSelectionId = useRef(0);

  /** Returns a function that tells whether no later selection has started. */
  function startSelection(nextMode: SelectionMode): () => boolean {
    const selectionId = ++latestSelectionId.current;
    setMode(nextMode);
    return () => selectionId === latestSelectionId.current;
  }

  async function selectPoint(point: Coordinates): Promise<void> {
    const isLatest = startSelection("idle");
    try {
      const area = await resolveArea(point);
      if (isLatest()) onChange(area);
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function selectDeviceLocation(): Promise<void> {
    const isLatest = startSelection("locating");
    const position = await findDevicePosition(services.location).catch(() => null);
    if (!isLatest()) return;
    if (position) await selectPoint(position);
    else setMode("locationFailed");
  }

  function selectPlace(place: Place): void {
    startSelection("idle");
    onChange({ ...roundCoordinates(place), areaLabel: place.label });
  }

  return {
    mode,
    openSearch: () => void startSelection("searching"),
    selectPlace,
    selectPoint,
    selectDeviceLocation,
  };
}
