import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePasskeySignIn } from "../../api/passkeys";
import { AppText } from "../../components/AppText";
import { Logo } from "../../components/artwork/Logo";
import { WelcomeIllustration } from "../../components/artwork/WelcomeIllustration";
import { Button } from "../../components/Button";
import { Column, Row } from "../../components/Flex";
import { PolicyLinks } from "../../components/PolicyLinks";
import { ScrollScreen } from "../../components/ScrollScreen";
import type { ScreenProps } from "../../navigation/routes";
import { useServices } from "../../services/services";
import { GUTTER } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";

function WelcomeHeader(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Svg
        width={150}
        height={150}
        viewBox="0 0 150 150"
        style={{ position: "absolute", top: 0, right: 0 }}
      >
        <Path d="M0 0h150v150C120 70 50 90 0 0z" fill={colors.primaryTint} />
        <Path d="M40 0h110v108C122 50 72 62 40 0z" fill={colors.gradientStart} />
      </Svg>
      <Row style={{ padding: GUTTER }}>
        <Logo size={38} />
      </Row>
    </>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactNode {
  const { passkeys } = useServices();
  const passkeySignIn = usePasskeySignIn();

  return (
    <ScrollScreen header={<WelcomeHeader />}>
      <View aria-hidden style={{ flexGrow: 1, minHeight: 120 }}>
        <WelcomeIllustration />
      </View>
      <AppText role="heading" variant="display">
        Good things are{" "}
        <AppText variant="display" color="primary">
          just over the fence.
        </AppText>
      </AppText>
      <AppText>Swap items and skills with neighbours. No shipping, no fees.</AppText>
      <Column gap={10}>
        <Button
          icon="mail"
          label="Continue with e-mail"
          onPress={() => navigation.navigate("EmailSignIn")}
        />
        {passkeys.isSupported() && (
          <Button
            variant="outlined"
            icon="finger-print"
            label="Sign in with a passkey"
            busy={passkeySignIn.isPending}
            onPress={() => passkeySignIn.mutate()}
          />
        )}
        <PolicyLinks />
      </Column>
    </ScrollScreen>
  );
}
