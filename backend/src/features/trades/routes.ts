import {
  acceptOfferEndpoint,
  agreeToMeetupEndpoint,
  cancelTradeEndpoint,
  completeTradeEndpoint,
  counterOfferEndpoint,
  declineOfferEndpoint,
  getTradeEndpoint,
  listTradesEndpoint,
  proposeMeetupEndpoint,
  proposeTradeEndpoint,
  type Trade,
} from "@overfence/contract";
import type { FastifyInstance } from "fastify";
import type { Transaction } from "../../platform/database";
import { registerRoute, registerTransactionRoute } from "../../platform/registerRoute";
import { cancelTrade } from "./closeTrades";
import { completeTrade } from "./completeTrade";
import { agreeToMeetup, proposeMeetup } from "./meetups";
import { acceptOffer, counterOffer, declineOffer, proposeTrade } from "./negotiation";
import { getTrade, listTrades } from "./tradeQueries";

type TradeCommand<Body> = (
  transaction: Transaction,
  userId: string,
  trade: Trade,
  body: Body,
) => void;
type TradeHandler<Body> = (
  transaction: Transaction,
  input: { userId: string; params: { id: string }; body: Body },
) => Trade;

/** Creates a handler that loads the caller's trade, runs the command, and returns the updated trade. */
function createTradeHandler<Body>(runCommand: TradeCommand<Body>): TradeHandler<Body> {
  return (transaction, { userId, params, body }) => {
    runCommand(transaction, userId, getTrade(transaction, userId, params.id), body);
    return getTrade(transaction, userId, params.id);
  };
}

export function registerTradeRoutes(app: FastifyInstance): void {
  const { database } = app.context;

  registerRoute(app, listTradesEndpoint, ({ userId, query }) =>
    listTrades(database, userId, query.tab, query.cursor),
  );
  registerRoute(app, getTradeEndpoint, ({ userId, params }) =>
    getTrade(database, userId, params.id),
  );
  registerTransactionRoute(
    app,
    proposeTradeEndpoint,
    (transaction, { userId, body }) =>
      getTrade(transaction, userId, proposeTrade(transaction, userId, body)),
    { rateLimit: "offers" },
  );
  registerTransactionRoute(app, counterOfferEndpoint, createTradeHandler(counterOffer), {
    rateLimit: "offers",
  });
  registerTransactionRoute(app, acceptOfferEndpoint, createTradeHandler(acceptOffer));
  registerTransactionRoute(app, declineOfferEndpoint, createTradeHandler(declineOffer));
  registerTransactionRoute(app, cancelTradeEndpoint, createTradeHandler(cancelTrade));
  registerTransactionRoute(app, completeTradeEndpoint, createTradeHandler(completeTrade));
  registerTransactionRoute(app, proposeMeetupEndpoint, (transaction, { userId, params, body }) =>
    proposeMeetup(transaction, userId, getTrade(transaction, userId, params.id), body),
  );
  registerTransactionRoute(app, agreeToMeetupEndpoint, (transaction, { userId, params, body }) =>
    agreeToMeetup(transaction, userId, getTrade(transaction, userId, params.id), body),
  );
}
