import type { Trade } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useCurrentUser } from "../../api/accounts";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { CountBadge } from "../../components/CountBadge";
import { Column, Row } from "../../components/Flex";
import { Photo } from "../../components/Photo";
import { Tag } from "../../components/Tag";
import { Touchable } from "../../components/Touchable";
import { formatTermsSummary, getViewerTerms, listTradeTags } from "../../format/trades";

export function TradeRow({ trade }: { trade: Trade }): ReactNode {
  const navigation = useNavigation();
  const { id: viewerId, currency } = useCurrentUser();
  const { counterpart, unreadCount } = trade;
  const terms = getViewerTerms(trade, viewerId);
  const summary = formatTermsSummary(terms, currency);
  const tags = listTradeTags(trade, viewerId);
  const thumbUrl = [...terms.getListings, ...terms.giveListings].find(
    (listing) => listing.thumbUrl,
  )?.thumbUrl;
  const labelParts = [
    counterpart.displayName,
    summary,
    ...tags.map(({ label }) => label),
    unreadCount > 0 && `${unreadCount} unread`,
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("TradeThread", { tradeId: trade.id })}
    >
      <Card style={{ flexDirection: "row", alignItems: "center", padding: 10 }}>
        <Photo url={thumbUrl} size={76} />
        <Column fill gap={4}>
          <AppText variant="row" numberOfLines={1}>
            {counterpart.displayName}
          </AppText>
          <AppText variant="meta" numberOfLines={2}>
            {summary}
          </AppText>
          <Row gap={6} wrap>
            {tags.map((tag) => (
              <Tag key={tag.label} {...tag} />
            ))}
          </Row>
        </Column>
        <CountBadge count={unreadCount} />
      </Card>
    </Touchable>
  );
}
