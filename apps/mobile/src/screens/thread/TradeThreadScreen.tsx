import type { ReactNode } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTrade } from "../../api/trades";
import { AppText } from "../../components/AppText";
import { QueryFallback } from "../../components/QueryFallback";
import { SafetyMenuButton } from "../../components/SafetyMenuButton";
import { Screen, ScreenFooter } from "../../components/Screen";
import { StackHeader } from "../../components/ScreenHeader";
import { ScrollScreen } from "../../components/ScrollScreen";
import type { ScreenProps } from "../../navigation/routes";
import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import { TermsPanel } from "./TermsPanel";

export function TradeThreadScreen({ route }: ScreenProps<"TradeThread">): ReactNode {
  const insets = useSafeAreaInsets();
  const query = useTrade(route.params.tradeId);
  const trade = query.data;
  if (!trade) {
    return (
      <ScrollScreen header={<StackHeader title="Trade" />}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <Screen
        header={
          <StackHeader
            title={trade.counterpart.displayName}
            trailing={!trade.counterpartDeleted && <SafetyMenuButton user={trade.counterpart} />}
          />
        }
      >
        <TermsPanel trade={trade} />
        <MessageList trade={trade} />
        <ScreenFooter>
          {trade.canMessage ? (
            <MessageComposer threadId={trade.threadId} />
          ) : (
            <AppText color="secondary" centered>
              This conversation is closed.
            </AppText>
          )}
        </ScreenFooter>
      </Screen>
    </KeyboardAvoidingView>
  );
}
