import type { ReactNode } from "react";
import { formatDistanceKm } from "../format/listings";
import { AppText } from "./AppText";
import { Row } from "./Flex";
import { Icon } from "./Icon";

export function DistanceLabel({ distanceKm }: { distanceKm: number }): ReactNode {
  return (
    <Row gap={3}>
      <Icon name="location" color="primary" size={13} />
      <AppText variant="meta" color="primary" style={{ fontWeight: "700" }}>
        {formatDistanceKm(distanceKm)}
      </AppText>
    </Row>
  );
}
