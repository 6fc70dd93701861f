import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER, MIN_TARGET_SIZE } from "../theme/tokens";
import { AppText } from "./AppText";
import { Row } from "./Flex";
import { IconButton } from "./IconButton";

interface HeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a pushed screen. */
export function StackHeader({ title, trailing }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap={4} style={styles.stackHeader}>
      <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      <AppText role="heading" variant="section" numberOfLines={1} centered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </Row>
  );
}

/** The large-title header of a screen without a back button. */
export function PageHeader({ title, trailing }: HeaderProps): ReactNode {
  return (
    <Row style={styles.pageHeader}>
      <AppText role="heading" variant="pageTitle" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { minHeight: 52, paddingHorizontal: 6 },
  pageHeader: { minHeight: 56, paddingLeft: GUTTER, paddingRight: 6 },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TARGET_SIZE },
});
