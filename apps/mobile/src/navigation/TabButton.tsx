import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../components/AppText";
import { CountBadge } from "../components/CountBadge";
import { Icon } from "../components/Icon";
import { Touchable } from "../components/Touchable";
import { createStylesHook } from "../theme/useTheme";
import type { TabParamList } from "./routes";

interface TabButtonProps {
  name: keyof TabParamList;
  selected: boolean;
  unreadCount?: number;
  onPress(): void;
}

const TAB_ICONS = {
  Discover: "compass",
  Matches: "sparkles",
  Trades: "chatbubbles",
  Profile: "person",
} as const;

export function TabButton({ name, selected, unreadCount = 0, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = selected ? "primary" : "secondary";
  return (
    <Touchable
      role="tab"
      label={unreadCount > 0 ? `${name}, ${unreadCount} new` : name}
      aria-selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={selected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        color={color}
        size={23}
      />
      <AppText variant="tag" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
        {name}
      </AppText>
      <View style={[styles.dash, selected && styles.selectedDash]} />
      <View style={styles.count}>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tab: { flex: 1, minHeight: 66, alignItems: "center", gap: 2, paddingTop: 4 },
  dash: { width: 16, height: 3, borderRadius: 2 },
  selectedDash: { backgroundColor: colors.primary },
  count: { position: "absolute", top: 5, left: "55%" },
}));
