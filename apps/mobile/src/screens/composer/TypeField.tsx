import { LISTING_TYPES, type ListingType } from "@overfence/contract";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { AppText } from "../../components/AppText";
import { CornerTick } from "../../components/CornerTick";
import { Row } from "../../components/Flex";
import { IconTile } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { TYPE_STYLES } from "../../format/listings";
import { RADII } from "../../theme/tokens";
import { createStylesHook } from "../../theme/useTheme";
import { setFormValues, type ComposerForm } from "./useComposerForm";

export function TypeField({ form }: { form: ComposerForm }): ReactNode {
  const styles = useStyles();
  const selectedType = useWatch({ control: form.control, name: "type" });

  function selectType(type: ListingType): void {
    setFormValues(form, { type });
    if (type === "skill") setFormValues(form, { category: "skills" });
    else if (form.getValues("category") === "skills") setFormValues(form, { category: null });
  }

  return (
    <Row role="radiogroup" aria-label="Type" gap={10} align="stretch">
      {LISTING_TYPES.map((type) => (
        <Touchable
          key={type}
          role="radio"
          label={TYPE_STYLES[type].label}
          aria-checked={type === selectedType}
          onPress={() => selectType(type)}
          style={[styles.choice, type === selectedType && styles.selected]}
        >
          <Row>
            <IconTile name={TYPE_STYLES[type].icon} tone={TYPE_STYLES[type].tone} />
            <AppText variant="section">{TYPE_STYLES[type].label}</AppText>
          </Row>
          {type === selectedType && <CornerTick />}
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  choice: {
    flex: 1,
    padding: 10,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary },
}));
