import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useServices } from "../services/services";
import { RADII } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Column } from "./Flex";
import { Icon } from "./Icon";

interface PhotoProps {
  /** A server-relative URL or a local URI. Null shows a placeholder. */
  url: string | null | undefined;
  /** A smaller version, shown until `url` has loaded. */
  previewUrl?: string | null;
  /** Makes the photo a rounded square. */
  size?: number;
  contentFit?: "cover" | "contain";
  style?: StyleProp<ViewStyle>;
}

/** Android would treat a relative URL as a bundled resource. */
function resolveUrl(url: string, baseUrl: string): string {
  return url.startsWith("/") ? baseUrl + url : url;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Photo({
  url,
  previewUrl,
  size,
  contentFit = "cover",
  style,
}: PhotoProps): ReactNode {
  const { apiBaseUrl } = useServices();
  const { colors } = useTheme();
  const squareStyle = size !== undefined && {
    width: size,
    height: size,
    borderRadius: RADII.control,
  };

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[{ overflow: "hidden", backgroundColor: colors.fill }, squareStyle, style]}
    >
      {url ? (
        <Image
          source={{ uri: resolveUrl(url, apiBaseUrl) }}
          placeholder={previewUrl ? { uri: resolveUrl(previewUrl, apiBaseUrl) } : null}
          placeholderContentFit={contentFit}
          contentFit={contentFit}
          recyclingKey={previewUrl ?? url}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" color="outline" size={24} />
      )}
    </Column>
  );
}
