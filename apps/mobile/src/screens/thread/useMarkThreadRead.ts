import { listTradesEndpoint, markThreadReadEndpoint } from "@overfence/contract";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { ignoreError, useApiMutation } from "../../api/queryHooks";
import { useIsScreenVisible } from "../../hooks/useIsScreenVisible";
import { visibleThreadIdAtom } from "../../state/chat";
import { isOfflineAtom } from "../../state/connection";

/** While the thread is visible, marks it read up to `seq` and suppresses its notifications. */
export function useMarkThreadRead(threadId: string, seq: number | undefined): void {
  const isVisible = useIsScreenVisible();
  const isOffline = useAtomValue(isOfflineAtom);
  const setVisibleThreadId = useSetAtom(visibleThreadIdAtom);
  const { mutate: markRead } = useApiMutation(markThreadReadEndpoint, {
    invalidates: [listTradesEndpoint],
    onError: ignoreError,
  });

  useEffect(() => {
    if (!isVisible) return;
    setVisibleThreadId(threadId);
    return () => setVisibleThreadId(null);
  }, [isVisible, threadId, setVisibleThreadId]);

  useEffect(() => {
    if (isVisible && !isOffline && seq) markRead({ params: { id: threadId }, body: { seq } });
  }, [isVisible, isOffline, threadId, seq, markRead]);
}
