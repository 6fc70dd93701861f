import { describe, expect, test } from "vitest";
import { findOfferViolation, getAllowedActions } from "./tradeRules";

describe("getAllowedActions", () => {
  function createTrade(state, completedBy = []) {
    return { state, completedBy, offer: { authorId: "author" } };
  }

  test.each(["proposed", "countered"])("the recipient of a %s offer can respond", (state) => {
    const actions = getAllowedActions(createTrade(state), "recipient");

    expect(actions).toEqual(["accept", "counter", "decline", "cancel", "arrangeMeetup"]);
  });

  test.each(["proposed", "countered"])("the author of a %s offer cannot respond", (state) => {
    expect(getAllowedActions(createTrade(state), "author")).toEqual(["cancel", "arrangeMeetup"]);
  });

  test.each([
    ["author", ["cancel", "arrangeMeetup"]],
    ["recipient", ["complete", "cancel", "arrangeMeetup"]],
  ])("after the author's confirmation, the %s has the actions %j", (userId, expected) => {
    expect(getAllowedActions(createTrade("accepted", ["author"]), userId)).toEqual(expected);
  });

  test.each(["completed", "declined", "cancelled", "expired"])("state %s allows none", (state) => {
    expect(getAllowedActions(createTrade(state), "recipient")).toEqual([]);
  });
});

describe.each([
  ["proposer", "responder"],
  ["responder", "proposer"],
])("findOfferViolation for an offer by the %s", (author, recipient) => {
  test.each([
    [["1"], ["2"], 0, "none", undefined],
    [["1"], ["2"], 20, author, undefined],
    [[], ["2"], 20, author, undefined],
    [["1"], [], 20, recipient, undefined],
    [[], [], 50, author, "Trades need at least one item or skill."],
    [[], [], 0, "none", "Trades need at least one item or skill."],
    [["1"], ["2"], 20, "none", "Choose who adds the cash."],
    [[], ["2"], 0, author, "Choose something to give, or add cash yourself."],
    [[], ["2"], 20, recipient, "Choose something to give, or add cash yourself."],
    [["1"], [], 20, author, "Choose something to get, or ask them to add cash."],
  ])(
    "give %j, get %j and %i from %s: %s",
    (giveListingIds, getListingIds, cashAmount, cashPayer, expected) => {
      const terms = { giveListingIds, getListingIds, cashAmount, cashPayer };

      expect(findOfferViolation(terms, author)).toBe(expected);
    },
  );
});
