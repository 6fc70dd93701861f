import type { ReactNode } from "react";
import { AppText } from "../components/AppText";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { Column } from "../components/Flex";
import { IconTile, type IconName } from "../components/Icon";
import { RADII } from "../theme/tokens";

interface Prompt {
  icon: IconName;
  title: string;
  text: string;
  acceptLabel: string;
  declineLabel: string;
}

interface PromptCardProps {
  prompt: Prompt;
  onAnswer(isAccepted: boolean): void;
}

export const SAVES_PROMPT: Prompt = {
  icon: "heart",
  title: "Let owners see your saves?",
  text: "They'll see your listings too, which leads to more matches. You can change this in Settings.",
  acceptLabel: "Show my saves",
  declineLabel: "Keep them private",
};

export const PASSKEY_PROMPT: Prompt = {
  icon: "finger-print",
  title: "Skip the code next time",
  text: "Add a passkey and sign in with your face, fingerprint or screen lock.",
  acceptLabel: "Add a passkey",
  declineLabel: "Not now",
};

export function PromptCard({ prompt, onAnswer }: PromptCardProps): ReactNode {
  return (
    <Card style={{ padding: 20, borderRadius: RADII.sheet }}>
      <Column align="center" gap={12}>
        <IconTile name={prompt.icon} size={64} round />
        <AppText role="heading" variant="detailTitle" centered>
          {prompt.title}
        </AppText>
        <AppText centered>{prompt.text}</AppText>
      </Column>
      <Button label={prompt.acceptLabel} onPress={() => onAnswer(true)} />
      <Button variant="plain" compact label={prompt.declineLabel} onPress={() => onAnswer(false)} />
    </Card>
  );
}
