import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../../components/AppText";
import { Icon } from "../../../components/Icon";
import { Photo } from "../../../components/Photo";
import { Tag } from "../../../components/Tag";
import { Touchable } from "../../../components/Touchable";
import { RADII } from "../../../theme/tokens";
import { createStylesHook } from "../../../theme/useTheme";
import type { ComposerPhoto } from "../composerValues";
import type { UploadState } from "./usePhotoUploads";

const TILE_SIZE = 96;

interface PhotoTileProps {
  photo: ComposerPhoto;
  index: number;
  uploadState: UploadState | undefined;
  selected: boolean;
  onPress(): void;
  onRetry(): void;
}

export function PhotoTile({
  photo,
  index,
  uploadState,
  selected,
  onPress,
  onRetry,
}: PhotoTileProps): ReactNode {
  const styles = useStyles();
  const photoName = `photo ${index + 1}`;
  const percentage = Math.round((uploadState?.progress ?? 0) * 100);
  const hasFailed = uploadState?.errorMessage !== undefined;

  return (
    <View>
      <Touchable label={`Edit ${photoName}`} aria-expanded={selected} onPress={onPress}>
        <Photo url={photo.uri} size={TILE_SIZE} style={selected && styles.selected} />
      </Touchable>
      {index === 0 && (
        <View style={styles.coverTag}>
          <Tag tone="primary" label="Cover" />
        </View>
      )}
      {photo.url === null && !hasFailed && (
        <View
          accessible
          role="progressbar"
          aria-label={`Uploading ${photoName}`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={styles.progressTrack}
        >
          <View style={[styles.progressBar, { width: `${percentage}%` }]} />
        </View>
      )}
      {hasFailed && (
        <Touchable label={`Retry ${photoName}`} onPress={onRetry} style={styles.retryButton}>
          <Icon name="refresh" color="danger" size={16} />
          <AppText variant="cardTitle" color="danger">
            Retry
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  selected: { borderWidth: 3, borderColor: colors.primary },
  coverTag: { position: "absolute", top: 5, left: 5, pointerEvents: "none" },
  progressTrack: {
    position: "absolute",
    left: 8,
    right: 8,
    bottom: 8,
    padding: 2,
    borderRadius: RADII.capsule,
    backgroundColor: colors.card,
  },
  progressBar: { minWidth: 4, height: 4, borderRadius: 2, backgroundColor: colors.primary },
  retryButton: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    borderRadius: RADII.control,
    backgroundColor: colors.dangerTint,
  },
}));
