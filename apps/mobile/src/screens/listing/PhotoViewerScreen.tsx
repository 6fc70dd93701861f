import type { ReactNode } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Photo } from "../../components/Photo";
import { Screen } from "../../components/Screen";
import { StackHeader } from "../../components/ScreenHeader";
import type { ScreenProps } from "../../navigation/routes";
import { PhotoPager } from "./PhotoPager";

/** Magnifies around the fingers during a pinch, and returns to full view on release. */
function ZoomablePhoto({ url }: { url: string | null }): ReactNode {
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));
  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => origin.set([focalX, focalY, 0]))
    .onUpdate((event) => scale.set(Math.max(1, event.scale)))
    .onFinalize(() => scale.set(withTiming(1)));

  return (
    <GestureDetector gesture={pinchGesture}>
      <Animated.View style={[{ flex: 1 }, zoomStyle]}>
        <Photo url={url} contentFit="contain" style={{ flex: 1, backgroundColor: "transparent" }} />
      </Animated.View>
    </GestureDetector>
  );
}

export function PhotoViewerScreen({ route }: ScreenProps<"PhotoViewer">): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen header={<StackHeader title="Photos" />}>
      <PhotoPager
        {...route.params}
        style={{ flex: 1, marginBottom: insets.bottom }}
        renderPhoto={(url) => <ZoomablePhoto url={url} />}
      />
    </Screen>
  );
}
