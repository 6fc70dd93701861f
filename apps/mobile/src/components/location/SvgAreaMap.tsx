import { useState, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import type { AreaMapProps, MapPin } from "../../services/map";
import { MIN_TARGET_SIZE, RADII } from "../../theme/tokens";
import { createStylesHook } from "../../theme/useTheme";
import { IconButton } from "../IconButton";
import { Touchable } from "../Touchable";
import { createMapProjection, type MapSize } from "./mapProjection";
import { PinMarker } from "./PinMarker";
import { SvgMapLayer } from "./SvgMapLayer";

const MAX_ZOOM = 16;

/** The map for devices without a map provider. It loads no tiles. */
export function SvgAreaMap(props: AreaMapProps): ReactNode {
  const {
    label,
    center,
    visibleRadiusKm,
    circleRadiusKm,
    pins = [],
    selectedPinId,
    onPinPress,
    onPointPress,
  } = props;
  const styles = useStyles();
  const [size, setSize] = useState<MapSize>({ width: 0, height: 0 });
  const [zoom, setZoom] = useState(1);
  // The map cannot be panned, so zooming in follows the selected pin.
  const selectedPin = pins.find(({ id }) => id === selectedPinId);
  const focusPoint = zoom > 1 && selectedPin ? selectedPin : center;
  const projection = createMapProjection(focusPoint, visibleRadiusKm / zoom, size);

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    onPointPress?.(
      projection.convertToCoordinates({ x: nativeEvent.locationX, y: nativeEvent.locationY }),
    );
  }

  function renderPin(pin: MapPin): ReactNode {
    const { x, y } = projection.convertToScreen(pin);
    const isSelected = pin.id === selectedPinId;
    const position = {
      left: x - MIN_TARGET_SIZE / 2,
      top: y - MIN_TARGET_SIZE,
      zIndex: isSelected ? 1 : 0,
    };
    const icon = <PinMarker selected={isSelected} />;
    return onPinPress ? (
      <Touchable
        key={pin.id}
        label={`Pin: ${pin.label}`}
        onPress={() => onPinPress(pin.id)}
        style={[styles.pin, position]}
      >
        {icon}
      </Touchable>
    ) : (
      <View key={pin.id} style={[styles.pin, styles.staticPin, position]}>
        {icon}
      </View>
    );
  }

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => onPointPress !== undefined}
        onResponderRelease={handleRelease}
      />
      <SvgMapLayer center={center} circleRadiusKm={circleRadiusKm} projection={projection} />
      {pins.map(renderPin)}
      {onPinPress && (
        <View style={styles.zoomControls}>
          <IconButton
            icon="add"
            label="Zoom in"
            disabled={zoom === MAX_ZOOM}
            onPress={() => setZoom(zoom * 2)}
          />
          <IconButton
            icon="remove"
            label="Zoom out"
            disabled={zoom === 1 / MAX_ZOOM}
            onPress={() => setZoom(zoom / 2)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, elevation }) => ({
  map: { flex: 1, overflow: "hidden", backgroundColor: colors.secondaryTint },
  pin: {
    position: "absolute",
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "flex-end",
  },
  staticPin: { pointerEvents: "none" },
  zoomControls: {
    ...elevation,
    position: "absolute",
    top: 10,
    right: 10,
    zIndex: 2,
    borderRadius: RADII.control,
    backgroundColor: colors.raised,
  },
}));
