import { HttpError } from "../../platform/httpError";

const RESPONSES_BY_REASON = {
  noDetail: {
    statusCode: 422,
    code: "unclear",
    message: "That photo is too blurry or dark to make out. Try another, or tell us what it is.",
  },
  noItem: {
    statusCode: 422,
    code: "unclear",
    message: "We couldn't spot an item in that photo. Try a closer one, or tell us what it is.",
  },
  noSkill: {
    statusCode: 422,
    code: "unclear",
    message: "We couldn't tell your skill from that photo. Tell us what you offer.",
  },
  prohibited: {
    statusCode: 422,
    code: "prohibited",
    message:
      "That looks like a weapon, a drug or a live animal, which can't be traded here. " +
      "If we got it wrong, tell us what it is.",
  },
  noModels: {
    statusCode: 503,
    code: "draft_unavailable",
    message: "We can't recognise photos right now. Tell us what it is and we'll write the rest.",
  },
  queueFull: {
    statusCode: 503,
    code: "draft_busy",
    message: "Lots of neighbours are drafting right now. Try again in a moment.",
  },
  inferenceFailed: {
    statusCode: 503,
    code: "draft_failed",
    message: "Something went wrong while we looked at your photo. Try again.",
  },
};

export type DraftErrorReason = keyof typeof RESPONSES_BY_REASON;

export class DraftError extends HttpError {
  constructor(readonly reason: DraftErrorReason) {
    const { statusCode, code, message } = RESPONSES_BY_REASON[reason];
    super(statusCode, code, message);
  }
}
