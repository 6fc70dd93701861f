import { yupResolver } from "@hookform/resolvers/yup";
import { verifyEmailCodeEndpoint } from "@overfence/contract";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { getErrorMessage } from "../../api/apiRequestError";
import { useApiMutation } from "../../api/queryHooks";
import { Button } from "../../components/Button";
import { FormTextField } from "../../components/TextField";
import type { ScreenProps } from "../../navigation/routes";
import { useSessionActions } from "../../state/useSessionActions";
import { ResendCodeButton } from "./ResendCodeButton";
import { SignInCard } from "./SignInCard";

export function CodeSignInScreen({ route }: ScreenProps<"CodeSignIn">): ReactNode {
  const { email } = route.params;
  const { startSession } = useSessionActions();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(verifyEmailCodeEndpoint.bodySchema),
    defaultValues: { email, code: "" },
  });
  const verification = useApiMutation(verifyEmailCodeEndpoint, {
    onSuccess: startSession,
    onError: (error) => setError("code", { message: getErrorMessage(error) }),
  });
  const submitCode = handleSubmit((body) => verification.mutate({ body }));

  return (
    <SignInCard
      icon="mail-open"
      title="Check your inbox"
      text={`We sent a code to ${email}.`}
      submitButton={
        <Button label="Sign in" busy={verification.isPending} onPress={() => submitCode()} />
      }
    >
      <FormTextField
        control={control}
        name="code"
        label="Code"
        autoFocus
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        keyboardType="number-pad"
        onSubmitEditing={() => submitCode()}
        style={{ fontSize: 24, fontWeight: "800", letterSpacing: 8, textAlign: "center" }}
      />
      <ResendCodeButton email={email} />
    </SignInCard>
  );
}
