import {
  listBadgesEndpoint,
  markBadgeCelebratedEndpoint,
  type BadgeCode,
} from "@overfence/contract";
import { useEffect, useState } from "react";
import { PERSISTED_QUERY } from "../api/queryCache";
import { ignoreError, useApiMutation, useApiQuery } from "../api/queryHooks";

interface BadgeQueue {
  nextBadgeCode: BadgeCode | undefined;
  markCelebrated(code: BadgeCode): void;
}

export function useBadgeQueue(): BadgeQueue {
  const [mountTime] = useState(Date.now);
  const [dismissedCodes, setDismissedCodes] = useState<BadgeCode[]>([]);
  const { data, dataUpdatedAt } = useApiQuery(listBadgesEndpoint, {}, PERSISTED_QUERY);
  const { mutate: recordCelebration } = useApiMutation(markBadgeCelebratedEndpoint, {
    invalidates: [listBadgesEndpoint],
    onError: ignoreError,
  });

  // The restored cache may predate a celebration, so only a response from this launch counts.
  const badges = data && dataUpdatedAt >= mountTime ? data.items : [];
  const pendingCodes = badges.filter(({ celebrated }) => !celebrated).map(({ code }) => code);
  const unrecordedCode = pendingCodes.find((code) => dismissedCodes.includes(code));

  // Depending on dataUpdatedAt repeats a failed request after the next successful refetch.
  useEffect(() => {
    if (unrecordedCode) recordCelebration({ params: { code: unrecordedCode } });
  }, [unrecordedCode, dataUpdatedAt, recordCelebration]);

  return {
    nextBadgeCode: pendingCodes.find((code) => !dismissedCodes.includes(code)),
    markCelebrated: (code) => setDismissedCodes([...dismissedCodes, code]),
  };
}
