import type { ReactNode } from "react";
import { Banner } from "../../components/Banner";
import { PolicyLinks } from "../../components/PolicyLinks";
import { PageHeader } from "../../components/ScreenHeader";
import { ScrollScreen } from "../../components/ScrollScreen";
import { AccountActions } from "../settings/AccountActions";

export function SuspendedScreen(): ReactNode {
  return (
    <ScrollScreen header={<PageHeader title="Your account" />}>
      <Banner
        tone="danger"
        icon="ban"
        title="This account is suspended"
        text="A moderator found that it broke the community rules. If you think that's a mistake, the rules page says how to reach us."
      />
      <AccountActions />
      <PolicyLinks />
    </ScrollScreen>
  );
}
