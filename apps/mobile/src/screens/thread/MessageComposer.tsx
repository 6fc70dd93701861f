import { countCharacters, MESSAGE_MAX_LENGTH } from "@overfence/contract";
import { randomUUID } from "expo-crypto";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { TextInput } from "react-native";
import { Row } from "../../components/Flex";
import { IconButton } from "../../components/IconButton";
import { RetryNotice } from "../../components/SubmitButton";
import { FieldError } from "../../components/TextField";
import { composerTextsAtom } from "../../state/chat";
import { MIN_TARGET_SIZE, RADII, TYPOGRAPHY } from "../../theme/tokens";
import { createStylesHook, useTheme } from "../../theme/useTheme";
import { useMessageSender } from "./useMessageSender";

export function MessageComposer({ threadId }: { threadId: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { canSend, sendMessage } = useMessageSender();
  const [texts, setTexts] = useAtom(composerTextsAtom);
  const text = texts[threadId] ?? "";
  const setText = (newText: string): void => setTexts({ ...texts, [threadId]: newText });
  const characterCount = countCharacters(text.trim());
  const isTooLong = characterCount > MESSAGE_MAX_LENGTH;

  function submitMessage(): void {
    sendMessage({ clientId: randomUUID(), threadId, text: text.trim() });
    setText("");
  }

  return (
    <>
      {!canSend && <RetryNotice />}
      {isTooLong && (
        <FieldError
          message={`That's too long for one message: ${characterCount}/${MESSAGE_MAX_LENGTH}.`}
        />
      )}
      <Row align="flex-end">
        <TextInput
          aria-label="Message"
          placeholder="Write a message"
          placeholderTextColor={colors.placeholder}
          multiline
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          color="onPrimary"
          label="Send message"
          disabled={!canSend || characterCount === 0 || isTooLong}
          onPress={submitMessage}
          style={styles.sendButton}
        />
      </Row>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 132,
    paddingHorizontal: 16,
    paddingVertical: 11,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.outline,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.heading,
  },
  sendButton: { borderRadius: RADII.capsule, backgroundColor: colors.primary },
}));
