import { MAX_RADIUS_KM, MIN_RADIUS_KM } from "@overfence/contract";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { Chip, ChipRow } from "../../components/Chip";
import { Column } from "../../components/Flex";
import { TextField } from "../../components/TextField";
import type { HomeAreaValues } from "./profileForms";

const RADIUS_PRESETS_KM = [2, 5, 10, 25];

export function RadiusField(): ReactNode {
  // The value is text while it is being typed; the schema casts it on submit.
  const { field, fieldState } = useController<HomeAreaValues, "radiusKm">({ name: "radiusKm" });
  return (
    <Column>
      <ChipRow label="Radius presets">
        {RADIUS_PRESETS_KM.map((radiusKm) => (
          <Chip
            key={radiusKm}
            label={`${radiusKm} km`}
            selected={radiusKm === Number(field.value)}
            onPress={() => field.onChange(radiusKm)}
          />
        ))}
      </ChipRow>
      <TextField
        label={`Radius in km (${MIN_RADIUS_KM}–${MAX_RADIUS_KM})`}
        icon="radio-outline"
        keyboardType="number-pad"
        value={String(field.value)}
        onChangeText={field.onChange}
        errorMessage={fieldState.error?.message}
      />
    </Column>
  );
}
