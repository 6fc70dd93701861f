import { countCharacters } from "@overfence/contract";
import { useState, type ReactNode, type Ref } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { TextInput, type TextInputProps } from "react-native";
import { CONTROL_HEIGHT, RADII, TYPOGRAPHY } from "../theme/tokens";
import { createStylesHook, useTheme } from "../theme/useTheme";
import { AppText } from "./AppText";
import { Column, Row } from "./Flex";
import { Icon, type IconName } from "./Icon";

interface TextFieldProps extends TextInputProps {
  label: string;
  hideLabel?: boolean;
  labelAccessory?: ReactNode;
  icon?: IconName;
  errorMessage?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function FieldError({ message }: { message?: string }): ReactNode {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="meta" color="danger">
      {message}
    </AppText>
  );
}

export function TextField({
  label,
  hideLabel,
  labelAccessory,
  icon,
  errorMessage,
  characterLimit,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value ?? "");

  return (
    <Column gap={6}>
      {!hideLabel && (
        <Row justify="space-between">
          <AppText variant="row">{label}</AppText>
          {labelAccessory}
        </Row>
      )}
      <Row
        gap={0}
        style={[
          styles.frame,
          icon && styles.frameWithIcon,
          isFocused && styles.focused,
          errorMessage !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="secondary" />}
        <TextInput
          returnKeyType={inputProps.multiline ? "default" : "done"}
          {...inputProps}
          aria-label={label}
          placeholderTextColor={colors.placeholder}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </Row>
      {(errorMessage !== undefined || characterLimit !== undefined) && (
        <Row align="flex-start">
          <Column fill>
            <FieldError message={errorMessage} />
          </Column>
          {characterLimit !== undefined && (
            <AppText
              variant="meta"
              color={characterCount > characterLimit ? "danger" : "secondary"}
            >
              {characterCount}/{characterLimit}
            </AppText>
          )}
        </Row>
      )}
    </Column>
  );
}

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string | null | undefined>;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  frameWithIcon: { paddingLeft: 12 },
  focused: {
    borderColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: "solid",
    outlineColor: colors.primary,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 12,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.heading,
  },
  multiline: { minHeight: 104, paddingVertical: 12, textAlignVertical: "top" },
}));
