import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Button } from "../src/components/Button";
import { formatDateTime } from "../src/format/time";
import type { DateTimeFieldProps } from "../src/services/dateTimeField";
import { useTheme } from "../src/theme/useTheme";

export function NativeDateTimeField({ label, value, onChange }: DateTimeFieldProps): ReactNode {
  const { colors, scheme } = useTheme();

  if (Platform.OS === "ios") {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode="datetime"
        display="compact"
        value={value}
        themeVariant={scheme}
        accentColor={colors.primary}
        onValueChange={(_event, date) => onChange(date)}
        style={{ alignSelf: "flex-start" }}
      />
    );
  }

  // Android has no combined picker, so the time dialog follows the date dialog.
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: "time",
      value: date,
      onValueChange: (_event, dateTime) => onChange(dateTime),
    });
  }

  function openDateDialog(): void {
    DateTimePickerAndroid.open({
      mode: "date",
      value,
      minimumDate: new Date(),
      onValueChange: (_event, date) => openTimeDialog(date),
    });
  }

  const valueText = formatDateTime(value.toISOString());
  return (
    <Button
      variant="outlined"
      icon="calendar-outline"
      text={valueText}
      label={`${label}: ${valueText}`}
      onPress={openDateDialog}
    />
  );
}
