import { getUnreadCountsEndpoint } from "@overfence/contract";
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PERSISTED_QUERY } from "../api/queryCache";
import { useApiQuery } from "../api/queryHooks";
import { Row } from "../components/Flex";
import { Icon } from "../components/Icon";
import { Touchable } from "../components/Touchable";
import { GUTTER, RADII } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import type { TabParamList } from "./routes";
import { TabButton } from "./TabButton";

export function CapsuleTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors, elevation } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const counts = useApiQuery(getUnreadCountsEndpoint, {}, PERSISTED_QUERY).data;

  function renderTab(name: keyof TabParamList, unreadCount?: number): ReactNode {
    const routeIndex = state.routeNames.indexOf(name);
    function handlePress(): void {
      navigation.emit({
        type: "tabPress",
        target: state.routes[routeIndex]?.key,
        canPreventDefault: true,
      });
      navigation.navigate(name);
    }
    return (
      <TabButton
        name={name}
        selected={routeIndex === state.index}
        unreadCount={unreadCount}
        onPress={handlePress}
      />
    );
  }

  return (
    <View
      style={[styles.frame, { paddingBottom: Math.max(insets.bottom, 10) }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <LinearGradient
        colors={[colors.transparentCanvas, colors.canvas]}
        locations={[0, 0.5]}
        style={styles.backdrop}
      />
      <Row
        gap={4}
        style={[
          styles.capsule,
          elevation,
          { backgroundColor: colors.raised, borderColor: colors.hairline },
        ]}
      >
        <Row role="tablist" fill gap={0}>
          {renderTab("Discover")}
          {renderTab("Matches", counts?.matches)}
        </Row>
        <Touchable
          label="Create listing"
          onPress={() => navigation.navigate("CreateListing")}
          style={styles.createButton}
        >
          <LinearGradient
            colors={[colors.gradientStart, colors.gradientEnd]}
            style={styles.createDisc}
          >
            <Icon name="add" color="onPrimary" size={30} />
          </LinearGradient>
        </Touchable>
        <Row role="tablist" fill gap={0}>
          {renderTab("Trades", counts?.trades)}
          {renderTab("Profile")}
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, pointerEvents: "none" },
  frame: {
    position: "absolute",
    left: 0,
    right: 0,
    paddingHorizontal: GUTTER,
    bottom: 0,
    paddingTop: 10,
    pointerEvents: "box-none",
  },
  capsule: { paddingHorizontal: 6, borderWidth: 1, borderRadius: RADII.capsule },
  createButton: { top: -14 },
  createDisc: {
    width: 54,
    height: 54,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 27,
  },
});
