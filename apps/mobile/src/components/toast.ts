import type { FieldErrors } from "react-hook-form";
import { AccessibilityInfo } from "react-native";
import { showMessage } from "react-native-flash-message";
import { getErrorMessage } from "../api/apiRequestError";

const TOAST_DURATIONS_MS = { success: 2500, danger: 4500 };

export function showToast(message: string, type: "success" | "danger" = "success"): void {
  showMessage({ message, type, duration: TOAST_DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Points to a form's first invalid field, which may be scrolled out of view. */
export function showFirstFieldError(errors: FieldErrors): void {
  const message = Object.values(errors)[0]?.message;
  if (typeof message === "string") showToast(message, "danger");
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), "danger");
}
