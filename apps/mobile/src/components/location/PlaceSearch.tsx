import type { Place } from "@overfence/contract";
import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";
import { useDebounce } from "use-debounce";
import { getHomeArea, useCurrentUser } from "../../api/accounts";
import { getErrorMessage } from "../../api/apiRequestError";
import { usePlaceSearch } from "../../api/places";
import { AppText } from "../AppText";
import { Column, Row } from "../Flex";
import { Icon } from "../Icon";
import { TextField } from "../TextField";
import { Touchable } from "../Touchable";

interface PlaceSearchProps {
  autoFocus?: boolean;
  onSelect(place: Place): void;
}

const SEARCH_DEBOUNCE_MS = 200;

export function PlaceSearch({ autoFocus, onSelect }: PlaceSearchProps): ReactNode {
  const [text, setText] = useState("");
  const [searchText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const search = usePlaceSearch(searchText, getHomeArea(useCurrentUser()));
  const places = text && searchText ? search.data?.items : undefined;

  function selectPlace(place: Place): void {
    Keyboard.dismiss();
    setText("");
    onSelect(place);
  }

  return (
    <Column gap={2}>
      <TextField
        label="Town or neighbourhood"
        hideLabel
        icon="search"
        placeholder="Town or neighbourhood"
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={setText}
        errorMessage={search.error ? getErrorMessage(search.error) : undefined}
      />
      {places?.map((place) => (
        <Touchable
          key={`${place.label},${place.lat},${place.lng}`}
          label={place.label}
          onPress={() => selectPlace(place)}
        >
          <Row style={{ paddingHorizontal: 12 }}>
            <Icon name="location-outline" color="primary" />
            <AppText color="heading">{place.label}</AppText>
          </Row>
        </Touchable>
      ))}
      {places?.length === 0 && (
        <AppText variant="meta" style={{ paddingTop: 6 }}>
          We don't know that place. Type a town or neighbourhood, not a postcode or street.
        </AppText>
      )}
    </Column>
  );
}
