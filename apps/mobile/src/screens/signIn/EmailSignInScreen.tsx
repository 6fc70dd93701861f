import { yupResolver } from "@hookform/resolvers/yup";
import { EMAIL_CODE_LENGTH, requestEmailCodeEndpoint } from "@overfence/contract";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useApiMutation } from "../../api/queryHooks";
import { Button } from "../../components/Button";
import { FormTextField } from "../../components/TextField";
import type { ScreenProps } from "../../navigation/routes";
import { SignInCard } from "./SignInCard";

export function EmailSignInScreen({ navigation }: ScreenProps<"EmailSignIn">): ReactNode {
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(requestEmailCodeEndpoint.bodySchema),
    defaultValues: { email: "" },
  });
  const codeRequest = useApiMutation(requestEmailCodeEndpoint, {
    onError: ({ message }) => setError("email", { message }),
  });
  const submitEmail = handleSubmit((body) =>
    codeRequest.mutate({ body }, { onSuccess: () => navigation.navigate("CodeSignIn", body) }),
  );

  return (
    <SignInCard
      icon="mail"
      title="What's your e-mail?"
      text={`We'll send you a ${EMAIL_CODE_LENGTH}-digit code. Neighbours never see your address.`}
      submitButton={
        <Button label="Send code" busy={codeRequest.isPending} onPress={() => submitEmail()} />
      }
    >
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        icon="at"
        placeholder="name@example.com"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        keyboardType="email-address"
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
    </SignInCard>
  );
}
