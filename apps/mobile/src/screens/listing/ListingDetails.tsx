import type { Listing } from "@overfence/contract";
import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { BadgeEmblem } from "../../components/artwork/BadgeEmblem";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { Row } from "../../components/Flex";
import { UserRow } from "../../components/UserRow";
import { BADGE_STYLES } from "../../format/badges";
import { CONDITION_LABELS } from "../../format/listings";
import { formatAge } from "../../format/time";

function FactRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row justify="space-between" align="baseline" gap={16}>
      <AppText color="secondary" style={{ flexShrink: 0 }}>
        {label}
      </AppText>
      <AppText variant="row" style={{ textAlign: "right" }}>
        {value}
      </AppText>
    </Row>
  );
}

export function ListingDetails({ listing }: { listing: Listing }): ReactNode {
  const { owner, description, lookingFor, condition } = listing;
  const tradeCountText =
    owner.completedTrades === 1 ? "1 completed trade" : `${owner.completedTrades} completed trades`;

  return (
    <>
      {description !== "" && <AppText selectable>{description}</AppText>}
      {lookingFor !== null && (
        <Banner tone="primary" icon="swap-horizontal" title="Wants in return" text={lookingFor} />
      )}
      <Card>
        <UserRow user={owner} caption={tradeCountText} />
        <Row wrap style={{ columnGap: 14 }}>
          {owner.badges.map((code) => (
            <Row key={code} gap={4}>
              <BadgeEmblem code={code} size={24} />
              <AppText variant="tag" color="body">
                {BADGE_STYLES[code].label}
              </AppText>
            </Row>
          ))}
        </Row>
      </Card>
      <Card>
        {condition !== "n/a" && <FactRow label="Condition" value={CONDITION_LABELS[condition]} />}
        <FactRow label="Area" value={listing.areaLabel} />
        <FactRow label="Listed" value={formatAge(listing.createdAt)} />
      </Card>
    </>
  );
}
