import type { ReactNode } from "react";
import { Linking } from "react-native";
import { useServices } from "../services/services";
import { Button } from "./Button";
import { Row } from "./Flex";
import { showErrorToast } from "./toast";

const LABELS_BY_PATH = { "/rules": "Community rules", "/privacy": "Privacy" };

export function PolicyLinks(): ReactNode {
  const { apiBaseUrl } = useServices();
  return (
    <Row justify="center" gap={0} wrap>
      {Object.entries(LABELS_BY_PATH).map(([path, label]) => (
        <Button
          key={path}
          role="link"
          variant="plain"
          compact
          label={label}
          onPress={() => Linking.openURL(apiBaseUrl + path).catch(showErrorToast)}
        />
      ))}
    </Row>
  );
}
