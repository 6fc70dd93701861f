import { CATEGORIES, type ListingType } from "@overfence/contract";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { CategorySquare } from "../../components/CategorySquare";
import { Chip, ChipRow } from "../../components/Chip";
import { Column, Row } from "../../components/Flex";
import { discoverFiltersAtom } from "../../state/discoverFilters";
import { GUTTER } from "../../theme/tokens";

const TYPE_OPTIONS: { label: string; type?: ListingType }[] = [
  { label: "All" },
  { label: "Items only", type: "item" },
  { label: "Skills only", type: "skill" },
];

export function FilterBar(): ReactNode {
  const [filters, setFilters] = useAtom(discoverFiltersAtom);
  return (
    <Column gap={4}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={{ marginHorizontal: -GUTTER }}
      >
        <Row role="radiogroup" aria-label="Category" gap={4} style={{ paddingHorizontal: 10 }}>
          {CATEGORIES.map((category) => (
            <CategorySquare
              key={category}
              category={category}
              selected={category === filters.category}
              onPress={() =>
                setFilters({
                  ...filters,
                  category: category === filters.category ? undefined : category,
                })
              }
            />
          ))}
        </Row>
      </ScrollView>
      <ChipRow label="Type">
        {TYPE_OPTIONS.map(({ label, type }) => (
          <Chip
            key={label}
            label={label}
            selected={type === filters.type}
            onPress={() => setFilters({ ...filters, type })}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
