import {
  findOrCreateUser,
  updateModeratorFlag,
} from "../../../backend/src/features/accounts/users";
import { sendMessage } from "../../../backend/src/features/chat/messages";
import type { Trade } from "@overfence/contract";
import type { FastifyInstance, InjectOptions } from "fastify";
import { createTestSession } from "../devRoutes";
import { createPhotoForm } from "../photoForm";
import { NEIGHBOURS, type SeedListing, type SeedNeighbour } from "./neighbours";
import { renderPicture } from "./pictures";

interface SeedUser {
  id: string;
  email: string;
  listingIds: string[];
  sendRequest<Result>(
    method: InjectOptions["method"],
    url: string,
    payload?: object,
  ): Promise<Result>;
}

function signInSeedUser(app: FastifyInstance, email: string): SeedUser {
  const id = app.context.database.runTransaction((transaction) =>
    findOrCreateUser(transaction, email),
  );
  const headers = { authorization: `Bearer ${createTestSession(app, id).token}` };
  return {
    id,
    email,
    listingIds: [],
    async sendRequest(method, url, payload) {
      const response = await app.inject({ method, url, payload, headers });
      if (response.statusCode !== 200)
        throw new Error(`Seed request ${method} ${url} failed: ${response.body}`);
      return response.json();
    },
  };
}

async function publishSeedListing(
  user: SeedUser,
  [title, category, condition, emojiName, description]: SeedListing,
  lookingFor: string,
): Promise<void> {
  const formData = createPhotoForm(await renderPicture(emojiName));
  const { url } = await user.sendRequest<{ url: string }>("POST", "/media", formData);
  const type = category === "skills" ? "skill" : "item";
  const { id } = await user.sendRequest<{ id: string }>("POST", "/listings", {
    type,
    title,
    description,
    category,
    condition,
    lookingFor,
    photoUrls: [url],
  });
  user.listingIds.unshift(id);
}

async function createNeighbour(
  app: FastifyInstance,
  { listings, lookingFor, ...profile }: SeedNeighbour,
): Promise<SeedUser> {
  const user = signInSeedUser(app, `${profile.displayName.toLowerCase()}@example.com`);
  await user.sendRequest("PATCH", "/me", { ...profile, acceptedRules: true, showSaves: true });
  // Publishing in reverse makes the first listing the newest, so it leads in Discover.
  for (const listing of listings.toReversed()) await publishSeedListing(user, listing, lookingFor);
  await user.sendRequest("POST", "/badges/first_listing/celebrated");
  return user;
}

/** Creates eight users with their listings, a match, a suggestion, a trade, a report and a moderator. */
export async function seedIfEmpty(app: FastifyInstance): Promise<void> {
  const { database } = app.context;
  if (database.getValue("SELECT 1 FROM users")) return;

  const maya = await createNeighbour(app, NEIGHBOURS.maya);
  const [tom, priya, jonas, leo, ruth] = await Promise.all([
    createNeighbour(app, NEIGHBOURS.tom),
    createNeighbour(app, NEIGHBOURS.priya),
    createNeighbour(app, NEIGHBOURS.jonas),
    createNeighbour(app, NEIGHBOURS.leo),
    createNeighbour(app, NEIGHBOURS.ruth),
    createNeighbour(app, NEIGHBOURS.amara),
    createNeighbour(app, NEIGHBOURS.hana),
  ]);

  await maya.sendRequest("PUT", `/saves/${tom.listingIds[0]}`);
  await tom.sendRequest("PUT", `/saves/${maya.listingIds[0]}`);
  await jonas.sendRequest("PUT", `/saves/${maya.listingIds[4]}`);

  const { threadId } = await priya.sendRequest<Trade>("POST", "/trades", {
    responderId: maya.id,
    giveListingIds: [priya.listingIds[0]],
    getListingIds: [maya.listingIds[1]],
    cashAmount: 5,
    cashPayer: "proposer",
  });
  database.runTransaction((transaction) => {
    sendMessage(transaction, priya.id, { threadId, text: "Hi Maya! Would my plant tempt you?" });
    sendMessage(transaction, maya.id, { threadId, text: "It might. How tall is it?" });
    sendMessage(transaction, priya.id, {
      threadId,
      text: "About a metre. I can bring it on Saturday.",
    });
  });

  await tom.sendRequest("POST", "/reports", {
    targetType: "listing",
    targetId: leo.listingIds[4],
    reason: "scam",
    detail: "Asks for money before meeting.",
  });
  updateModeratorFlag(database, ruth.email, true);
}
