import type { ReactNode } from "react";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { IconTile, type IconName } from "../../components/Icon";
import { StackHeader } from "../../components/ScreenHeader";
import { ScrollScreen } from "../../components/ScrollScreen";

interface SignInCardProps {
  icon: IconName;
  title: string;
  text: string;
  submitButton: ReactNode;
  children: ReactNode;
}

/** The layout of both e-mail sign-in steps. */
export function SignInCard({
  icon,
  title,
  text,
  submitButton,
  children,
}: SignInCardProps): ReactNode {
  return (
    <ScrollScreen header={<StackHeader title="Sign in" />} footer={submitButton}>
      <Card style={{ padding: 20, borderRadius: 20 }}>
        <IconTile name={icon} size={52} />
        <AppText role="heading" variant="detailTitle">
          {title}
        </AppText>
        <AppText>{text}</AppText>
        {children}
      </Card>
    </ScrollScreen>
  );
}
