import type { Area } from "@overfence/contract";
import type { ReactNode } from "react";
import { AppText } from "../AppText";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Column, Row } from "../Flex";
import { Icon } from "../Icon";
import { FieldError } from "../TextField";
import { MapFrame } from "./MapFrame";
import { PlaceSearch } from "./PlaceSearch";
import { useAreaSelection } from "./useAreaSelection";

interface AreaPickerProps {
  area: Area | null | undefined;
  errorMessage?: string;
  onChange(area: Area): void;
}

// Approximates the 0.01° cell to which the point is rounded.
const AREA_RADIUS_KM = 0.6;
const MAP_RADIUS_KM = 1.8;

export function AreaPicker({ area, errorMessage, onChange }: AreaPickerProps): ReactNode {
  const { mode, openSearch, selectPlace, selectPoint, selectDeviceLocation } =
    useAreaSelection(onChange);

  return (
    <Column gap={10}>
      <Row wrap>
        <Button
          variant="tinted"
          compact
          grow
          icon="navigate"
          label="Use my location"
          busy={mode === "locating"}
          onPress={selectDeviceLocation}
        />
        <Button
          variant="tinted"
          compact
          grow
          icon="search"
          label="Search a place"
          onPress={openSearch}
        />
      </Row>
      {mode === "locationFailed" && (
        <Banner
          tone="warning"
          icon="navigate"
          title="We couldn't get your location"
          text="Search for your area instead."
        />
      )}
      {(mode === "searching" || mode === "locationFailed") && (
        <PlaceSearch autoFocus onSelect={selectPlace} />
      )}
      <FieldError message={errorMessage} />
      {area && (
        <>
          <Row gap={6}>
            <Icon name="location" color="primary" size={18} />
            <AppText variant="row">{area.areaLabel}</AppText>
          </Row>
          <MapFrame
            label={`Map of ${area.areaLabel}`}
            center={area}
            visibleRadiusKm={MAP_RADIUS_KM}
            circleRadiusKm={AREA_RADIUS_KM}
            onPointPress={selectPoint}
            style={{ height: 180 }}
          />
          <AppText variant="meta">
            Others only ever see this rough area. Tap the map to move it.
          </AppText>
        </>
      )}
    </Column>
  );
}
