import type { Coordinates, Place } from "@overfence/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useNearbyPlaces } from "../../api/places";
import { useTheme } from "../../theme/useTheme";
import { AppText } from "../AppText";
import type { MapProjection, ScreenPoint } from "./mapProjection";

interface SvgMapLayerProps {
  center: Coordinates;
  circleRadiusKm?: number;
  projection: MapProjection;
}

interface PlaceLabel extends ScreenPoint {
  name: string;
}

const GRID_SPACING = 40;
const LABEL_WIDTH = 96;
const LABEL_HEIGHT = 28;
const SCALE_STEPS_KM = [20, 10, 5, 2, 1, 0.5, 0.2, 0.1];
const MIN_WIDTH_FOR_SCALE = 160;

/** Keeps each label that fits on the map without overlapping an earlier one. */
function layoutLabels(places: Place[], projection: MapProjection): PlaceLabel[] {
  const labels: PlaceLabel[] = [];
  for (const place of places) {
    const { x, y } = projection.convertToScreen(place);
    const fitsHorizontally = x > LABEL_WIDTH / 2 && x < projection.width - LABEL_WIDTH / 2;
    const fitsVertically = y > LABEL_HEIGHT / 2 && y < projection.height - LABEL_HEIGHT * 2;
    const overlaps = labels.some(
      (label) => Math.abs(label.x - x) < LABEL_WIDTH && Math.abs(label.y - y) < LABEL_HEIGHT,
    );
    if (fitsHorizontally && fitsVertically && !overlaps)
      labels.push({ x, y, name: place.label.replace(/,.*/, "") });
  }
  return labels;
}

function createGridPath({ width, height }: MapProjection): string {
  let path = "";
  for (let x = GRID_SPACING / 2; x < width; x += GRID_SPACING) path += `M${x} 0V${height}`;
  for (let y = GRID_SPACING / 2; y < height; y += GRID_SPACING) path += `M0 ${y}H${width}`;
  return path;
}

/** Draws the grid, the circle, the place names and the scale bar. */
export function SvgMapLayer({ center, circleRadiusKm, projection }: SvgMapLayerProps): ReactNode {
  const { colors } = useTheme();
  const { width, height, pointsPerKm } = projection;
  const circleCenter = projection.convertToScreen(center);
  const labels = layoutLabels(useNearbyPlaces(center), projection);
  const scaleKm =
    width > MIN_WIDTH_FOR_SCALE
      ? SCALE_STEPS_KM.find((stepKm) => stepKm * pointsPerKm < width / 4)
      : undefined;

  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={width} height={height}>
        <Path d={createGridPath(projection)} stroke={colors.card} strokeWidth={1.5} />
        {circleRadiusKm !== undefined && (
          <Circle
            cx={circleCenter.x}
            cy={circleCenter.y}
            r={circleRadiusKm * pointsPerKm}
            fill={colors.mapArea}
            stroke={colors.primary}
            strokeWidth={1.5}
          />
        )}
        {labels.map(({ x, y }) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={2.5} fill={colors.outline} />
        ))}
        {scaleKm !== undefined && (
          <Path
            d={`M12 ${height - 16}v4h${scaleKm * pointsPerKm}v-4`}
            fill="none"
            stroke={colors.body}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      {labels.map(({ x, y, name }) => (
        <AppText
          key={`${x},${y}`}
          variant="tag"
          color="body"
          numberOfLines={1}
          centered
          style={[styles.placeName, { left: x - LABEL_WIDTH / 2, top: y + 3 }]}
        >
          {name}
        </AppText>
      ))}
      {scaleKm !== undefined && (
        <AppText variant="tag" color="body" style={styles.scaleText}>
          {scaleKm < 1 ? `${scaleKm * 1000} m` : `${scaleKm} km`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "none" },
  placeName: { position: "absolute", width: LABEL_WIDTH },
  scaleText: { position: "absolute", left: 16, bottom: 16 },
});
