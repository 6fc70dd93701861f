import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { AreaPicker } from "../../components/location/AreaPicker";
import type { HomeAreaValues } from "./profileForms";

export function HomeAreaField(): ReactNode {
  const { field, fieldState } = useController<HomeAreaValues, "area">({ name: "area" });
  return (
    <AreaPicker
      area={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
