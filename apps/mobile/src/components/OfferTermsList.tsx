import type { ReactNode } from "react";
import { useCurrentUser } from "../api/accounts";
import { formatCash, formatTitles, type ViewerTerms } from "../format/trades";
import { AppText } from "./AppText";
import { Column } from "./Flex";

interface OfferTermsListProps {
  terms: ViewerTerms;
  numberOfLines?: number;
}

export function OfferTermsList({ terms, numberOfLines }: OfferTermsListProps): ReactNode {
  const { currency } = useCurrentUser();
  const lines = [
    { label: "You give", text: formatTitles(terms.giveListings) },
    { label: "You get", text: formatTitles(terms.getListings) },
    {
      label: terms.viewerPays ? "You add" : "They add",
      text: terms.cashAmount > 0 ? formatCash(terms.cashAmount, currency) : "",
    },
  ].filter(({ text }) => text !== "");

  return (
    <Column gap={3}>
      {lines.map(({ label, text }) => (
        <AppText key={label} variant="row" numberOfLines={numberOfLines}>
          <AppText variant="row" color="secondary" style={{ fontWeight: "400" }}>
            {label}
          </AppText>{" "}
          {text}
        </AppText>
      ))}
    </Column>
  );
}
