import type { TradeTab } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTrades } from "../../api/trades";
import { EmptyState } from "../../components/EmptyState";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { PageHeader } from "../../components/ScreenHeader";
import { SegmentedControl } from "../../components/SegmentedControl";
import { TradeRow } from "./TradeRow";

const TAB_LABELS: Record<TradeTab, string> = {
  active: "Active",
  completed: "Completed",
  closed: "Closed",
};

const EMPTY_TEXTS: Record<TradeTab, { title: string; text: string }> = {
  active: { title: "No trades under way", text: "Find something you like and propose a swap." },
  completed: {
    title: "No completed trades yet",
    text: "A trade lands here once you've both marked it completed.",
  },
  closed: {
    title: "No closed trades",
    text: "Declined, cancelled and expired trades end up here.",
  },
};

export function TradesScreen(): ReactNode {
  const navigation = useNavigation();
  const [tab, setTab] = useState<TradeTab>("active");
  const query = useTrades(tab);

  return (
    <Screen header={<PageHeader title="Trades" />}>
      <PagedList
        query={query}
        header={
          <SegmentedControl
            label="Trades to show"
            labelsByValue={TAB_LABELS}
            value={tab}
            onChange={setTab}
          />
        }
        renderItem={(trade) => <TradeRow trade={trade} />}
        emptyState={
          <EmptyState
            icon="swap-horizontal"
            {...EMPTY_TEXTS[tab]}
            action={{
              label: "Browse nearby",
              onPress: () => navigation.navigate("Tabs", { screen: "Discover" }),
            }}
          />
        }
      />
    </Screen>
  );
}
