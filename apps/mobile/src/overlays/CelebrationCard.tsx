import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { LinearGradient } from "expo-linear-gradient";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { AppText } from "../components/AppText";
import { Card } from "../components/Card";
import { Column } from "../components/Flex";
import { RADII } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

interface CelebrationCardProps {
  artwork: ReactNode;
  title: string;
  text: string;
  /** The buttons. */
  children: ReactNode;
}

const CONFETTI_PATH =
  "M22 34l9 6M66 16l3 10M148 10v9M226 15l-5 10M282 36l-10 5M10 104h9M290 112l-9-2M28 176l8-7M104 190l3-8M204 190l-3-9M274 178l-7-8";

export function CelebrationCard({
  artwork,
  title,
  text,
  children,
}: CelebrationCardProps): ReactNode {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const artworkStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(1 - progress.get()) * -25}deg` }],
  }));
  const confettiStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  useEffect(() => {
    // Reanimated jumps to the final value when the system asks for reduced motion.
    progress.set(withSpring(1, { duration: 700, dampingRatio: 0.5 }));
    void notificationAsync(NotificationFeedbackType.Success);
  }, [progress]);

  return (
    <Card style={styles.card}>
      <LinearGradient colors={[colors.gradientStart, colors.gradientEnd]} style={styles.banner}>
        <Animated.View style={[StyleSheet.absoluteFill, confettiStyle]}>
          <Svg width="100%" height="100%" viewBox="0 0 300 200" preserveAspectRatio="none">
            <Path
              d={CONFETTI_PATH}
              stroke={colors.onScrim}
              strokeOpacity={0.75}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </Svg>
        </Animated.View>
        <Animated.View style={artworkStyle}>{artwork}</Animated.View>
      </LinearGradient>
      <Column gap={12} style={styles.body}>
        <AppText role="heading" variant="pageTitle" centered>
          {title}
        </AppText>
        <AppText centered>{text}</AppText>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden", borderRadius: RADII.sheet },
  banner: { height: 200, alignItems: "center", justifyContent: "center" },
  body: { padding: 20 },
});
