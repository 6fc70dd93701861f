import type { Trade } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useCurrentUser } from "../../api/accounts";
import { AppText } from "../../components/AppText";
import { Column, Row } from "../../components/Flex";
import { OfferTermsList } from "../../components/OfferTermsList";
import { Photo } from "../../components/Photo";
import { Tag } from "../../components/Tag";
import { Touchable } from "../../components/Touchable";
import { getViewerTerms, listTradeTags } from "../../format/trades";
import { GUTTER, MIN_TARGET_SIZE } from "../../theme/tokens";
import { createStylesHook } from "../../theme/useTheme";
import { MeetupCard } from "./MeetupCard";
import { TradeActions } from "./TradeActions";

/** The pinned terms, state and actions. It collapses while typing, to leave room for messages. */
export function TermsPanel({ trade }: { trade: Trade }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const viewerId = useCurrentUser().id;
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (isKeyboardVisible) return null;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <Row align="flex-start">
        <Column fill gap={6}>
          <Row gap={6} wrap>
            {listTradeTags(trade, viewerId).map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </Row>
          <OfferTermsList terms={getViewerTerms(trade, viewerId)} />
        </Column>
        <Row gap={4} wrap justify="flex-end" style={styles.thumbnails}>
          {trade.offer.listings.map(({ id, title, thumbUrl }) => (
            <Touchable
              key={id}
              label={`View ${title}`}
              onPress={() => navigation.navigate("Listing", { listingId: id })}
            >
              <Photo url={thumbUrl} size={MIN_TARGET_SIZE} />
            </Touchable>
          ))}
        </Row>
      </Row>
      {trade.offer.note !== null && (
        <AppText variant="meta" color="body">
          “{trade.offer.note}”
        </AppText>
      )}
      <TradeActions trade={trade} />
      {trade.meetup && <MeetupCard trade={trade} meetup={trade.meetup} />}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: "56%",
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  content: { gap: 10, paddingHorizontal: GUTTER, paddingVertical: 12 },
  thumbnails: { maxWidth: 2 * MIN_TARGET_SIZE + 4 },
}));
