import { expect } from "vitest";
import { createUser, publishTestListing, test, uploadPhoto } from "../../../../test/server";

test.for(["title", "description", "lookingFor"])(
  "POST /listings returns 422 with the term and the field %s",
  async (field, { server }) => {
    const user = await createUser(server);
    const { url } = await uploadPhoto(user);
    const listing = { type: "item", title: "Cabinet", category: "home", photoUrls: [url] };

    const response = await user.post("/listings", { ...listing, [field]: "Old P1stol with case" });

    expect(response.statusCode).toBe(422);
    expect(response.body).toEqual({
      code: "prohibited",
      field,
      message: expect.stringContaining("“P1stol”"),
    });
  },
);

test.for(["🎸🎸🎸", "자전거", "Glue gun", "Dog bed", "Weed trimmer"])(
  "POST /listings publishes the title %s as typed",
  async (title, { server }) => {
    const user = await createUser(server);

    const listing = await publishTestListing(user, { title });

    expect(listing.title).toBe(title);
  },
);
