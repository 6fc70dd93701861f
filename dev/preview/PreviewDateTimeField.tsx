import type { DateTimeFieldProps } from "@overfence/mobile/src/services/dateTimeField";
import { useTheme } from "@overfence/mobile/src/theme/useTheme";
import { format } from "date-fns/format";
import type { ReactNode } from "react";

export function PreviewDateTimeField({ label, value, onChange }: DateTimeFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={format(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        padding: 14,
        borderRadius: 12,
        border: `1px solid ${colors.outline}`,
        font: "15px system-ui",
        color: colors.heading,
        background: colors.card,
      }}
    />
  );
}
