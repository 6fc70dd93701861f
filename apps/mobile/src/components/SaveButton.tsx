import type { ListingCard } from "@overfence/contract";
import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useSaveToggle } from "../api/saves";
import { RADII } from "../theme/tokens";
import { createStylesHook } from "../theme/useTheme";
import { Column } from "./Flex";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A card's heart. Render it beside the card's Touchable: VoiceOver cannot reach a nested one. */
export function SaveButton({ listing }: { listing: ListingCard }): ReactNode {
  const styles = useStyles();
  const { isSaved, toggleSave } = useSaveToggle(listing);

  function handlePress(): void {
    void selectionAsync();
    toggleSave();
  }

  return (
    <Touchable
      label={`${isSaved ? "Unsave" : "Save"} ${listing.title}`}
      onPress={handlePress}
      style={styles.target}
    >
      <Column align="center" justify="center" style={styles.disc}>
        <Icon
          name={isSaved ? "heart" : "heart-outline"}
          color={isSaved ? "heart" : "heading"}
          size={19}
        />
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, elevation }) => ({
  target: { position: "absolute", top: 2, right: 2, alignItems: "center" },
  disc: {
    ...elevation,
    width: 32,
    height: 32,
    borderRadius: RADII.capsule,
    backgroundColor: colors.raised,
  },
}));
