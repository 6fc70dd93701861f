import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, View, type ViewStyle } from "react-native";
import { AppText } from "../../components/AppText";
import { RADII } from "../../theme/tokens";
import { createStylesHook } from "../../theme/useTheme";

interface PhotoPagerProps {
  photoUrls: (string | null)[];
  initialIndex?: number;
  style: ViewStyle;
  /** The element fills its page. */
  renderPhoto(url: string | null, index: number): ReactElement;
}

export function PhotoPager({
  photoUrls,
  initialIndex = 0,
  style,
  renderPhoto,
}: PhotoPagerProps): ReactNode {
  const styles = useStyles();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  return (
    <View style={style} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width === 0 ? (
        renderPhoto(photoUrls[currentIndex] ?? null, currentIndex)
      ) : (
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photoUrls}
          initialScrollIndex={currentIndex}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) =>
            setCurrentIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
          }
          renderItem={({ item, index }) => (
            <View style={{ width, height }}>{renderPhoto(item, index)}</View>
          )}
        />
      )}
      {photoUrls.length > 1 && (
        <View style={styles.counter}>
          <AppText variant="tag" color="onScrim">
            {currentIndex + 1}/{photoUrls.length}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  counter: {
    position: "absolute",
    right: 10,
    bottom: 10,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.capsule,
    backgroundColor: colors.scrim,
  },
}));
