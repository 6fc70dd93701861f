import type { ReactNode } from "react";
import type { ColorName } from "../theme/palettes";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ icon, color, style, ...touchableProps }: IconButtonProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={[{ alignItems: "center" }, style]}>
      <Icon name={icon} color={color} size={23} />
    </Touchable>
  );
}
