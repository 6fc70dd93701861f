import { AppText } from "@overfence/mobile/src/components/AppText";
import { Button } from "@overfence/mobile/src/components/Button";
import { Card } from "@overfence/mobile/src/components/Card";
import type { DialogOptions, DialogService } from "@overfence/mobile/src/services/dialogs";
import { useTheme } from "@overfence/mobile/src/theme/useTheme";
import { atom, createStore, useAtom } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const store = createStore();
const dialogAtom = atom<DialogOptions | null>(null);

export const previewDialogs: DialogService = {
  showDialog: (options) => store.set(dialogAtom, options),
};

/** Renders what Alert.alert shows on a phone. */
export function PreviewDialogHost(): ReactNode {
  const { colors } = useTheme();
  const [dialog, setDialog] = useAtom(dialogAtom, { store });
  if (!dialog) return null;

  function closeDialog(onClosed?: () => void): void {
    setDialog(null);
    onClosed?.();
  }

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { justifyContent: "center", padding: 32, backgroundColor: colors.scrim },
      ]}
    >
      <Card role="alertdialog" aria-label={dialog.title} title={dialog.title}>
        {dialog.message !== undefined && <AppText>{dialog.message}</AppText>}
        {dialog.actions.map(({ label, destructive, onPress }) => (
          <Button
            key={label}
            compact
            variant={destructive ? "danger" : "tinted"}
            label={label}
            onPress={() => closeDialog(onPress)}
          />
        ))}
        <Button
          compact
          variant="outlined"
          label={dialog.cancelLabel ?? "Cancel"}
          onPress={() => closeDialog()}
        />
      </Card>
    </View>
  );
}
