import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import type { AreaMapProps } from "../../services/map";
import { useServices } from "../../services/services";
import { RADII } from "../../theme/tokens";

interface MapFrameProps extends AreaMapProps {
  /** Sets the map's size. */
  style: ViewStyle;
}

export function MapFrame({ style, ...mapProps }: MapFrameProps): ReactNode {
  const { AreaMap } = useServices();
  return (
    <View style={[{ overflow: "hidden", borderRadius: RADII.control }, style]}>
      <AreaMap {...mapProps} />
    </View>
  );
}
