import type { ReactNode } from "react";
import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface CheckRowProps {
  role: "checkbox" | "radio";
  label: string;
  checked: boolean;
  onPress(): void;
}

const CHECKED_ICONS = { checkbox: "checkbox", radio: "radio-button-on" } as const;
const UNCHECKED_ICONS = { checkbox: "square-outline", radio: "radio-button-off" } as const;

export function CheckRow({ role, label, checked, onPress }: CheckRowProps): ReactNode {
  return (
    <Touchable role={role} label={label} aria-checked={checked} onPress={onPress}>
      <Row gap={10}>
        <Icon
          name={checked ? CHECKED_ICONS[role] : UNCHECKED_ICONS[role]}
          color={checked ? "primary" : "outline"}
          size={24}
        />
        <AppText color="heading">{label}</AppText>
      </Row>
    </Touchable>
  );
}
