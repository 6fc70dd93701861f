import { KEYWORD_MAX_LENGTH } from "@overfence/contract";
import { useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { useCurrentUser } from "../../api/accounts";
import { AppText } from "../../components/AppText";
import { Logo } from "../../components/artwork/Logo";
import { Column, Row } from "../../components/Flex";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { TextField } from "../../components/TextField";
import { Touchable } from "../../components/Touchable";
import { discoverFiltersAtom } from "../../state/discoverFilters";
import { GUTTER, RADII } from "../../theme/tokens";
import { createStylesHook } from "../../theme/useTheme";

interface DiscoverHeaderProps {
  isMapVisible: boolean;
  onToggleMap(): void;
}

export function DiscoverHeader({ isMapVisible, onToggleMap }: DiscoverHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { areaLabel, radiusKm } = useCurrentUser();
  const [filters, setFilters] = useAtom(discoverFiltersAtom);
  const setKeyword = (keyword: string): void => setFilters({ ...filters, keyword });

  return (
    <Column gap={0} style={styles.header}>
      <Row justify="space-between">
        <Logo />
        <IconButton
          icon="heart-outline"
          label="Saved"
          onPress={() => navigation.navigate("Saved")}
        />
      </Row>
      <Touchable
        label={`Area and radius: ${areaLabel}, ${radiusKm} km`}
        onPress={() => navigation.navigate("HomeArea")}
        style={styles.pillTarget}
      >
        <Row gap={4} style={styles.pill}>
          <Icon name="location" color="primary" size={15} />
          <AppText variant="cardTitle" color="primary" numberOfLines={1}>
            {areaLabel}
          </AppText>
          <AppText variant="cardTitle" color="primary" style={styles.radius}>
            · {radiusKm} km
          </AppText>
          <Icon name="chevron-down" color="primary" size={14} />
        </Row>
      </Touchable>
      <TextField
        label="Search listings"
        hideLabel
        icon="search"
        placeholder="Bikes, sofas, lessons…"
        returnKeyType="search"
        autoCorrect={false}
        maxLength={KEYWORD_MAX_LENGTH}
        value={filters.keyword}
        onChangeText={setKeyword}
        trailing={
          <>
            {filters.keyword !== "" && (
              <IconButton
                icon="close-circle"
                color="secondary"
                label="Clear search"
                onPress={() => setKeyword("")}
              />
            )}
            <IconButton
              icon={isMapVisible ? "grid" : "map"}
              color="onPrimary"
              label={isMapVisible ? "Show grid" : "Show map"}
              onPress={onToggleMap}
              style={styles.mapButton}
            />
          </>
        }
      />
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 6 },
  pillTarget: { alignSelf: "flex-start", maxWidth: "100%", marginTop: -4 },
  pill: {
    minHeight: 30,
    paddingHorizontal: 10,
    borderRadius: RADII.capsule,
    backgroundColor: colors.primaryTint,
  },
  radius: { flexShrink: 0 },
  mapButton: { margin: 2, borderRadius: RADII.control - 3, backgroundColor: colors.primary },
}));
