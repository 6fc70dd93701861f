import { describe, expect } from "vitest";
import {
  createProposedTrade,
  createTraders,
  createUser,
  publishTestListing,
  readBody,
  uploadPhoto,
} from "../../../../test/server";
import { test } from "../../../../test/server/sharedServer";
import { createErrorResponse, fetchTrade, listMessages } from "../../../../test/server/userActions";

test("changes only the fields that are sent", async ({ server }) => {
  const user = await createUser(server);
  const listing = await publishTestListing(user, { description: "Red", lookingFor: "Plants" });

  const edited = await readBody(user.patch(`/listings/${listing.id}`, { title: "Road bike" }));

  expect(edited).toEqual({ ...listing, title: "Road bike", updatedAt: expect.any(String) });
});

test.for([
  [{ lookingFor: "" }, { lookingFor: null }],
  [{ type: "skill" }, { condition: "n/a" }],
  [{ status: "traded" }, { status: "active" }],
])("the edit %j results in %j", async ([changes, expected], { server }) => {
  const user = await createUser(server);
  const { id } = await publishTestListing(user, { lookingFor: "Plants" });

  expect(await readBody(user.patch(`/listings/${id}`, changes))).toMatchObject(expected);
});

test("the first photo becomes the cover", async ({ server }) => {
  const { ada, bike } = await createTraders(server);
  const { url, thumbUrl } = await uploadPhoto(ada);
  const photoUrls = [url, ...bike.photoUrls];

  const edited = await readBody(ada.patch(`/listings/${bike.id}`, { photoUrls }));

  expect(edited).toMatchObject({ photoUrls, thumbUrl });
});

test("a move within the cell keeps the pin", async ({ server }) => {
  const { ada, bike } = await createTraders(server);

  const edited = await readBody(ada.patch(`/listings/${bike.id}`, { lat: 51.553, lng: -0.047 }));

  expect(edited.pin).toEqual(bike.pin);
});

test("a move to another cell moves the pin", async ({ server }) => {
  const { ada, bike } = await createTraders(server);

  const edited = await readBody(ada.patch(`/listings/${bike.id}`, { lat: 48.86, lng: 2.29 }));

  expect(edited.pin).toEqual({ lat: expect.closeTo(48.86, 2), lng: expect.closeTo(2.29, 2) });
});

test("an edit with another user's upload changes nothing", async ({ server }) => {
  const { ada, bike, guitar } = await createTraders(server);
  const changes = { title: "Road bike", photoUrls: guitar.photoUrls };

  const response = await ada.patch(`/listings/${bike.id}`, changes);

  expect(response).toMatchObject(createErrorResponse(422, "upload_missing"));
  expect(await readBody(ada.get(`/listings/${bike.id}`))).toEqual(bike);
});

describe("in an open trade", () => {
  test("the offer keeps the previous title", async ({ server }) => {
    const { ada, ben, bike, trade } = await createProposedTrade(server);

    await readBody(ada.patch(`/listings/${bike.id}`, { title: "Bell" }));

    const { offer } = await fetchTrade(ben, trade);
    expect(offer.listings.map(({ title }) => title)).toEqual(["Bike", "Guitar"]);
  });

  test("each edit posts a notice with the title that the offer shows", async ({ server }) => {
    const { ada, ben, bike, trade } = await createProposedTrade(server);
    const notice = { senderId: null, text: "“Bike” was edited after this offer was made" };

    await ada.patch(`/listings/${bike.id}`, { title: "Bell" });
    await ada.patch(`/listings/${bike.id}`, { condition: "fair" });

    expect((await listMessages(ben, trade)).slice(1)).toMatchObject([notice, notice]);
  });

  test("an edit that changes nothing posts no notice", async ({ server }) => {
    const { ada, ben, bike, trade } = await createProposedTrade(server);

    await readBody(ada.patch(`/listings/${bike.id}`, bike));

    expect(await listMessages(ben, trade)).toHaveLength(1);
  });
});

test("an edit posts no notice in a closed trade", async ({ server }) => {
  const { ada, ben, bike, trade } = await createProposedTrade(server);
  await ada.post(`/trades/${trade.id}/cancel`);

  await readBody(ada.patch(`/listings/${bike.id}`, { title: "Bell" }));

  expect((await listMessages(ben, trade)).at(-1).text).toBe("Trade cancelled");
});
