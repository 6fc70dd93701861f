import { yupResolver } from "@hookform/resolvers/yup";
import {
  coordinatesSchema,
  getTradeEndpoint,
  MEETUP_LABEL_MAX_LENGTH,
  meetupInputSchema,
  proposeMeetupEndpoint,
} from "@overfence/contract";
import { setHours } from "date-fns/setHours";
import { startOfTomorrow } from "date-fns/startOfTomorrow";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { boolean, date } from "yup";
import { useApiMutation } from "../../api/queryHooks";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { MapFrame } from "../../components/location/MapFrame";
import { PlaceSearch } from "../../components/location/PlaceSearch";
import { StackHeader } from "../../components/ScreenHeader";
import { ScrollScreen } from "../../components/ScrollScreen";
import { SubmitButton } from "../../components/SubmitButton";
import { FieldError, FormTextField } from "../../components/TextField";
import { useDiscardPrompt } from "../../hooks/useDiscardPrompt";
import type { ScreenProps } from "../../navigation/routes";
import { useServices } from "../../services/services";

const DEFAULT_HOUR = 12;

const meetupFormSchema = meetupInputSchema.pick(["placeLabel"]).shape({
  point: coordinatesSchema
    .shape({ approximate: boolean().required() })
    .default(undefined)
    .required("Search for the town or neighbourhood."),
  time: date().required(),
});

export function MeetupScreen({ route, navigation }: ScreenProps<"Meetup">): ReactNode {
  const { id: tradeId, meetup } = route.params.trade;
  const { DateTimeField } = useServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(meetupFormSchema),
    defaultValues: meetup
      ? { placeLabel: meetup.placeLabel, point: meetup, time: new Date(meetup.time) }
      : { placeLabel: "", time: setHours(startOfTomorrow(), DEFAULT_HOUR) },
  });
  const { field: point, fieldState: pointState } = useController({ control, name: "point" });
  const { field: time } = useController({ control, name: "time" });
  const markSaved = useDiscardPrompt(formState.dirtyFields.placeLabel === true);
  const proposal = useApiMutation(proposeMeetupEndpoint, {
    invalidates: [getTradeEndpoint],
    onSuccess: markSaved,
  });

  const submitMeetup = handleSubmit((values) => {
    const body = {
      ...values.point,
      placeLabel: values.placeLabel,
      time: values.time.toISOString(),
    };
    proposal.mutate({ params: { id: tradeId }, body }, { onSuccess: () => navigation.goBack() });
  });

  return (
    <ScrollScreen
      header={<StackHeader title={meetup ? "Change meetup" : "Plan a meetup"} />}
      footer={
        <SubmitButton label="Suggest meetup" busy={proposal.isPending} onPress={submitMeetup} />
      }
    >
      <Card title="Where">
        <FormTextField
          control={control}
          name="placeLabel"
          label="Meeting place"
          placeholder="Somewhere public, like the library"
          characterLimit={MEETUP_LABEL_MAX_LENGTH}
        />
        <PlaceSearch onSelect={({ lat, lng }) => point.onChange({ lat, lng, approximate: true })} />
        <FieldError message={pointState.error?.message} />
        {point.value && (
          <>
            <MapFrame
              label="Map of the meeting place"
              center={point.value}
              visibleRadiusKm={1}
              pins={[{ ...point.value, id: "meetup", label: "Meeting place" }]}
              onPointPress={(coordinates) => point.onChange({ ...coordinates, approximate: false })}
              style={{ height: 200 }}
            />
            <AppText variant="meta">
              {point.value.approximate && "The pin is approximate. "}Tap the map to move it. Only
              you two can see it.
            </AppText>
          </>
        )}
      </Card>
      <Card title="When">
        <DateTimeField label="Meeting time" value={time.value} onChange={time.onChange} />
      </Card>
    </ScrollScreen>
  );
}
