import { useState, type ReactNode, type Ref } from "react";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER } from "../theme/tokens";
import { Screen, ScreenFooter } from "./Screen";

interface ScrollScreenProps {
  header: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

// Leaves room beneath the focused field for its error message or its first search results.
const FIELD_CLEARANCE = 110;

/** A scrolling screen whose focused field and footer stay above the keyboard. */
export function ScrollScreen({
  header,
  footer,
  scrollRef,
  children,
}: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          gap: 14,
          padding: GUTTER,
          paddingTop: 6,
          paddingBottom: GUTTER + (footer ? 0 : insets.bottom),
        }}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScreenFooter
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height - insets.bottom)
            }
          >
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
