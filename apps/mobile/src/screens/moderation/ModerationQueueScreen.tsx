import { listReportsEndpoint, type ReportQueueStatus } from "@overfence/contract";
import { useState, type ReactNode } from "react";
import { usePagedQuery } from "../../api/queryHooks";
import { EmptyState } from "../../components/EmptyState";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { StackHeader } from "../../components/ScreenHeader";
import { SegmentedControl } from "../../components/SegmentedControl";
import { ReportCard } from "./ReportCard";

const STATUS_LABELS: Record<ReportQueueStatus, string> = { open: "Open", actioned: "Actioned" };

const EMPTY_TEXTS: Record<ReportQueueStatus, { title: string; text: string }> = {
  open: { title: "All clear", text: "No reports are waiting." },
  actioned: {
    title: "Nothing actioned yet",
    text: "Hides and suspensions appear here, where you can undo them.",
  },
};

export function ModerationQueueScreen(): ReactNode {
  const [status, setStatus] = useState<ReportQueueStatus>("open");
  const query = usePagedQuery(listReportsEndpoint, { query: { status } });
  return (
    <Screen header={<StackHeader title="Moderation Queue" />}>
      <PagedList
        query={query}
        header={
          <SegmentedControl
            label="Reports to show"
            labelsByValue={STATUS_LABELS}
            value={status}
            onChange={setStatus}
          />
        }
        renderItem={(group) => <ReportCard group={group} status={status} />}
        emptyState={<EmptyState icon="shield-checkmark" {...EMPTY_TEXTS[status]} />}
      />
    </Screen>
  );
}
