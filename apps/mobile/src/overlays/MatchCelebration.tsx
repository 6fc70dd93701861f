import type { Match } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "../components/Button";
import { Row } from "../components/Flex";
import { Icon } from "../components/Icon";
import { Photo } from "../components/Photo";
import { createMatchOfferParams } from "../screens/matches/createMatchOfferParams";
import { CelebrationCard } from "./CelebrationCard";

interface MatchCelebrationProps {
  match: Match;
  onDismiss(): void;
}

export function MatchCelebration({ match, onDismiss }: MatchCelebrationProps): ReactNode {
  const navigation = useNavigation();

  function openOffer(): void {
    onDismiss();
    navigation.navigate("Offer", createMatchOfferParams(match));
  }

  const artwork = (
    <Row>
      <Photo
        url={match.ownListings[0]?.thumbUrl}
        size={100}
        style={{ transform: [{ rotate: "-7deg" }] }}
      />
      <Icon name="swap-horizontal" color="onPrimary" size={28} />
      <Photo
        url={match.counterpartListings[0]?.thumbUrl}
        size={100}
        style={{ transform: [{ rotate: "7deg" }] }}
      />
    </Row>
  );
  return (
    <CelebrationCard
      artwork={artwork}
      title="It's a match"
      text={`You and ${match.counterpart.displayName} each want something the other has.`}
    >
      <Button label="Propose" onPress={openOffer} />
      <Button variant="plain" compact label="Keep browsing" onPress={onDismiss} />
    </CelebrationCard>
  );
}
