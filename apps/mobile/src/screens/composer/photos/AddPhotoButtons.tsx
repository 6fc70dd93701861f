import type { ReactNode } from "react";
import { AppText } from "../../../components/AppText";
import { Column } from "../../../components/Flex";
import { Icon } from "../../../components/Icon";
import { Touchable } from "../../../components/Touchable";
import type { PhotoSource } from "../../../services/photos";
import { RADII } from "../../../theme/tokens";
import { createStylesHook } from "../../../theme/useTheme";

interface AddPhotoButtonsProps {
  /** Stacks the buttons, so that they fit beside the photos. */
  compact: boolean;
  disabled: boolean;
  onPress(source: PhotoSource): void;
}

const SOURCE_BUTTONS = [
  { source: "camera", icon: "camera", label: "Take photo" },
  { source: "library", icon: "images", label: "Choose photos" },
] as const;

export function AddPhotoButtons({ compact, disabled, onPress }: AddPhotoButtonsProps): ReactNode {
  const styles = useStyles();
  return (
    <Column style={[styles.group, !compact && styles.horizontal]}>
      {SOURCE_BUTTONS.map(({ source, icon, label }) => (
        <Touchable
          key={source}
          label={label}
          disabled={disabled}
          onPress={() => onPress(source)}
          style={[styles.button, compact ? styles.horizontal : styles.largeButton]}
        >
          <Icon name={icon} color="primary" size={compact ? 18 : 28} />
          <AppText variant="cardTitle" color="primary" centered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { flexGrow: 1, flexBasis: 140 },
  horizontal: { flexDirection: "row" },
  button: {
    alignItems: "center",
    gap: 6,
    padding: 4,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  largeButton: { flex: 1, minHeight: 96 },
}));
