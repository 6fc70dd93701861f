import type { Message, Trade } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Column, Row } from "../../components/Flex";
import { FieldError } from "../../components/TextField";
import { Touchable } from "../../components/Touchable";
import { formatMessageTime } from "../../format/time";
import { useServices } from "../../services/services";
import type { OutgoingMessage } from "../../state/chat";
import { RADII } from "../../theme/tokens";
import { createStylesHook } from "../../theme/useTheme";
import { useMessageSender } from "./useMessageSender";

interface BubbleProps {
  text: string;
  caption: string;
  isOwn?: boolean;
}

function Bubble({ text, caption, isOwn }: BubbleProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.counterpartBubble]}>
      <AppText color={isOwn ? "onPrimary" : "heading"}>{text}</AppText>
      <AppText variant="meta" color={isOwn ? "onPrimary" : "secondary"} style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

export function MessageBubble({ message, trade }: { message: Message; trade: Trade }): ReactNode {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { id, senderId, text } = message;
  const time = formatMessageTime(message.createdAt);

  function openMessageMenu(): void {
    const openReport = (): void =>
      navigation.navigate("Report", { targetType: "message", targetId: id, summary: text });
    dialogs.showDialog({
      title: `Message from ${trade.counterpart.displayName}`,
      actions: [{ label: "Report message", destructive: true, onPress: openReport }],
    });
  }

  if (senderId === null)
    return (
      <AppText variant="meta" centered style={{ paddingVertical: 4 }}>
        {text}
      </AppText>
    );
  if (senderId !== trade.counterpart.id) return <Bubble isOwn text={text} caption={time} />;
  // The phone's cache may still hold text that the server has erased.
  if (trade.counterpartDeleted) return <Bubble text="Message deleted" caption={time} />;
  return (
    <Touchable
      label={`${text}, ${time}`}
      accessibilityHint="Lets you report this message"
      onPress={openMessageMenu}
      onLongPress={openMessageMenu}
    >
      <Bubble text={text} caption={time} />
    </Touchable>
  );
}

export function OutgoingBubble({ message }: { message: OutgoingMessage }): ReactNode {
  const { canSend, sendMessage, discardMessage } = useMessageSender();
  const { text, errorMessage } = message;
  if (!errorMessage) return <Bubble isOwn text={text} caption="Sending…" />;
  return (
    <Column gap={0}>
      <Bubble isOwn text={text} caption="Waiting for you" />
      <Row gap={0} justify="flex-end" wrap>
        <FieldError message={errorMessage} />
        <Button
          variant="plain"
          compact
          label="Send again"
          disabled={!canSend}
          onPress={() => sendMessage(message)}
        />
        <Button
          variant="plain"
          compact
          text="Discard"
          label="Discard message"
          onPress={() => discardMessage(message)}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bubble: { maxWidth: "82%", paddingHorizontal: 12, paddingVertical: 8, borderRadius: RADII.card },
  ownBubble: { alignSelf: "flex-end", borderBottomRightRadius: 4, backgroundColor: colors.primary },
  counterpartBubble: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  caption: { fontSize: 11, textAlign: "right" },
}));
