import { boolean, object, string, type InferType } from "yup";
import { defineEndpoint } from "./endpoint";
import { createTextSchema, idSchema } from "./fields";
import { latitudeSchema, longitudeSchema } from "./places";

export const MEETUP_LABEL_MAX_LENGTH = 120;
const TIME_MESSAGE = "Choose a valid date and time, with its time zone.";

/** Returns false for a time that does not exist. Date.parse alone moves 30 February into March. */
function isCalendarTime(time: string): boolean {
  const date = time.slice(0, "YYYY-MM-DD".length);
  return !Number.isNaN(Date.parse(time)) && new Date(date).toJSON() === `${date}T00:00:00.000Z`;
}

const meetupFields = {
  placeLabel: createTextSchema({ label: "Meeting place", maxLength: MEETUP_LABEL_MAX_LENGTH }),
  lat: latitudeSchema,
  lng: longitudeSchema,
  time: string()
    .datetime({ allowOffset: true, message: TIME_MESSAGE })
    .test("calendar", TIME_MESSAGE, (time) => !time || isCalendarTime(time)),
};

export const meetupInputSchema = object({
  placeLabel: meetupFields.placeLabel.required("Say where to meet."),
  lat: meetupFields.lat.required(),
  lng: meetupFields.lng.required(),
  time: meetupFields.time.required("Choose a time to meet."),
});

const expectedMeetupSchema = object(meetupFields);

export const meetupSchema = meetupInputSchema.shape({
  tradeId: idSchema,
  proposedBy: idSchema,
  agreed: boolean().required(),
  /** True when the point is a gazetteer centre that the proposer did not move. */
  approximate: boolean().required(),
});

const meetupProposalSchema = meetupInputSchema.shape({ approximate: boolean() });

export type Meetup = InferType<typeof meetupSchema>;
export type MeetupProposal = InferType<typeof meetupProposalSchema>;
export type ExpectedMeetup = InferType<typeof expectedMeetupSchema>;

export const proposeMeetupEndpoint = defineEndpoint({
  method: "PUT",
  url: "/trades/:id/meetup",
  summary: "Propose or change the meetup, which resets agreed",
  access: "authenticated",
  bodySchema: meetupProposalSchema,
  responseSchema: meetupSchema,
});

export const agreeToMeetupEndpoint = defineEndpoint({
  method: "POST",
  url: "/trades/:id/meetup/agree",
  summary: "Agree to the other party's meetup; 409 when a field that is sent has changed",
  access: "authenticated",
  bodySchema: expectedMeetupSchema,
  responseSchema: meetupSchema,
});
