import { listBadgesEndpoint } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useCurrentUser } from "../../api/accounts";
import { PERSISTED_QUERY } from "../../api/queryCache";
import { useApiQuery } from "../../api/queryHooks";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card, SectionTitle } from "../../components/Card";
import { Column, Row } from "../../components/Flex";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { UserAvatar } from "../../components/UserAvatar";
import { RADII } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { BadgeGrid } from "./BadgeGrid";

function CountTile({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <Column
      accessible
      role="img"
      aria-label={`${label}: ${count}`}
      align="center"
      gap={0}
      style={{ flexGrow: 1 }}
    >
      <AppText variant="detailTitle">{count}</AppText>
      <AppText variant="meta" centered>
        {label}
      </AppText>
    </Column>
  );
}

export function ProfileSummary(): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const user = useCurrentUser();
  const badges = useApiQuery(listBadgesEndpoint, {}, PERSISTED_QUERY).data?.items ?? [];

  return (
    <>
      <Row
        gap={14}
        style={{ padding: 16, borderRadius: RADII.sheet, backgroundColor: colors.primaryTint }}
      >
        <UserAvatar user={user} size={82} />
        <Column fill gap={4}>
          <AppText variant="detailTitle" numberOfLines={2} adjustsFontSizeToFit>
            {user.displayName}
          </AppText>
          <AppText variant="meta">{user.areaLabel}</AppText>
          <Button
            variant="outlined"
            compact
            label="Edit profile"
            onPress={() => navigation.navigate("EditProfile")}
            style={{ alignSelf: "flex-start", marginTop: 4 }}
          />
        </Column>
      </Row>
      <Card style={{ flexDirection: "row", flexWrap: "wrap" }}>
        <CountTile label="Completed trades" count={user.completedTrades} />
        <CountTile label="Badges" count={badges.length} />
        <Touchable
          label="Saved"
          onPress={() => navigation.navigate("Saved")}
          style={{ flexGrow: 1, alignItems: "center", justifyContent: "flex-start" }}
        >
          <Icon name="heart" color="heart" size={24} />
          <AppText variant="meta">Saved</AppText>
        </Touchable>
      </Card>
      <SectionTitle>Badges</SectionTitle>
      <BadgeGrid earnedCodes={badges.map(({ code }) => code)} />
    </>
  );
}
