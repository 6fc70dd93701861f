import { convertToRadians, type Coordinates } from "@overfence/contract";
import { useEffect, useMemo, useRef, type ReactNode } from "react";
import MapView, {
  Circle,
  Marker,
  type LatLng,
  type MapPressEvent,
  type PoiClickEvent,
  type Region,
} from "react-native-maps";
import { KM_PER_DEGREE } from "../src/components/location/mapProjection";
import type { AreaMapProps } from "../src/services/map";
import { useTheme } from "../src/theme/useTheme";

function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function createRegion(center: Coordinates, radiusKm: number): Region {
  const latitudeDelta = (2 * radiusKm) / KM_PER_DEGREE;
  return {
    ...convertToLatLng(center),
    latitudeDelta,
    longitudeDelta: latitudeDelta / Math.cos(convertToRadians(center.lat)),
  };
}

export function NativeAreaMap(props: AreaMapProps): ReactNode {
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
  const { colors, scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const { lat, lng } = center;
  const region = useMemo(
    () => createRegion({ lat, lng }, visibleRadiusKm),
    [lat, lng, visibleRadiusKm],
  );

  // A controlled `region` prop would undo the user's panning.
  useEffect(() => {
    mapRef.current?.animateToRegion(region);
  }, [region]);

  function handlePress({ nativeEvent }: MapPressEvent | PoiClickEvent): void {
    if ("action" in nativeEvent && nativeEvent.action === "marker-press") return;
    onPointPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <MapView
      // Android reads userInterfaceStyle only when the map mounts.
      key={scheme}
      ref={mapRef}
      accessibilityLabel={label}
      style={{ flex: 1 }}
      initialRegion={region}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={handlePress}
      onPoiClick={handlePress}
    >
      {circleRadiusKm !== undefined && (
        <Circle
          center={convertToLatLng(center)}
          radius={circleRadiusKm * 1000}
          fillColor={colors.mapArea}
          strokeColor={colors.primary}
        />
      )}
      {pins.map((pin) => (
        // Android applies pinColor only when a marker mounts, so the key includes the selection.
        <Marker
          key={`${pin.id}.${pin.id === selectedPinId}`}
          accessibilityLabel={`Pin: ${pin.label}`}
          coordinate={convertToLatLng(pin)}
          pinColor={pin.id === selectedPinId ? colors.heart : colors.primary}
          stopPropagation
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </MapView>
  );
}
