import { yupResolver } from "@hookform/resolvers/yup";
import {
  counterOfferEndpoint,
  getTradeRole,
  OFFER_NOTE_MAX_LENGTH,
  proposeTradeEndpoint,
  type Trade,
} from "@overfence/contract";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useCurrentUser } from "../../api/accounts";
import { useTradeMutation } from "../../api/trades";
import { Card } from "../../components/Card";
import { OfferTermsList } from "../../components/OfferTermsList";
import { StackHeader } from "../../components/ScreenHeader";
import { ScrollScreen } from "../../components/ScrollScreen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SubmitButton } from "../../components/SubmitButton";
import { FieldError, FormTextField } from "../../components/TextField";
import { useDiscardPrompt } from "../../hooks/useDiscardPrompt";
import type { ScreenProps } from "../../navigation/routes";
import { ListingSelector } from "./ListingSelector";
import {
  convertToOfferTerms,
  convertToViewerTerms,
  createOfferValues,
  offerFormSchema,
  type OfferValues,
} from "./offerForm";

const PAYER_LABELS = { viewer: "I add", counterpart: "They add" };

export function OfferScreen({ route, navigation }: ScreenProps<"Offer">): ReactNode {
  const { counterpart, terms, trade } = route.params;
  const { id: viewerId, currency } = useCurrentUser();
  const [clientId] = useState(randomUUID);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const { control, handleSubmit, setError, formState } = useForm<OfferValues>({
    resolver: yupResolver(offerFormSchema, {}, { raw: true }),
    defaultValues: createOfferValues(terms),
  });
  const { field: payerField } = useController({ control, name: "cashPayer" });
  const currentTerms = useWatch({ control, compute: convertToViewerTerms });
  const markSaved = useDiscardPrompt(formState.dirtyFields.note === true);
  const showRejection = ({ message }: Error): void => setError("root", { message });
  const proposal = useTradeMutation(proposeTradeEndpoint, showRejection);
  const counterProposal = useTradeMutation(counterOfferEndpoint, showRejection);

  function openThread({ id }: Trade): void {
    markSaved();
    if (trade) navigation.goBack();
    else navigation.replace("TradeThread", { tradeId: id });
  }

  const submitOffer = handleSubmit((values) => {
    if (trade) {
      const body = {
        ...convertToOfferTerms(values, getTradeRole(trade, viewerId)),
        offerId: trade.currentOfferId,
      };
      counterProposal.mutate({ params: { id: trade.id }, body }, { onSuccess: openThread });
    } else {
      const body = {
        ...convertToOfferTerms(values, "proposer"),
        responderId: counterpart.id,
        clientId,
      };
      proposal.mutate({ body }, { onSuccess: openThread });
    }
  });

  const footer = (
    <>
      {!isKeyboardVisible && <OfferTermsList terms={currentTerms} numberOfLines={1} />}
      <FieldError message={formState.errors.root?.message} />
      <SubmitButton
        label="Send offer"
        busy={proposal.isPending || counterProposal.isPending}
        onPress={submitOffer}
      />
    </>
  );
  return (
    <ScrollScreen
      header={
        <StackHeader title={trade ? "Counter-offer" : `Offer to ${counterpart.displayName}`} />
      }
      footer={footer}
    >
      <ListingSelector control={control} name="giveListings" title="You give" ownerId={viewerId} />
      <ListingSelector
        control={control}
        name="getListings"
        title="You get"
        ownerId={counterpart.id}
      />
      <Card title="Even it out">
        <SegmentedControl
          label="Who adds cash"
          labelsByValue={PAYER_LABELS}
          value={payerField.value}
          onChange={payerField.onChange}
        />
        <FormTextField
          control={control}
          name="cashText"
          label={`Cash in ${currency}`}
          icon="cash-outline"
          placeholder="Optional, paid in person"
          keyboardType="number-pad"
        />
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="Optional: say hello"
          multiline
          characterLimit={OFFER_NOTE_MAX_LENGTH}
        />
      </Card>
    </ScrollScreen>
  );
}
