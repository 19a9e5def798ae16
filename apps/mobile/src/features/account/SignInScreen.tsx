import { codeProof, routes } from '@business-day/shared'
import { useState } from 'react'
import { useAccount } from '@/api/account'
import { useWrite } from '@/api/hooks'
import { Button } from '@/components/Button'
import { TextField } from '@/components/form/fields'
import { FormScreen } from '@/components/form/FormScreen'
import { useSchemaForm } from '@/components/form/useSchemaForm'
import { Notice } from '@/components/Notice'
import { showFailure, showSnack } from '@/components/Snackbar'
import { Text } from '@/components/Text'
import { PasskeySignIn } from '@/features/passkeys/PasskeySignIn'
import { proveIdentity } from './proveIdentity'

const page = { title: 'Business Day', subtitle: 'Sign in', back: false, askBeforeLeaving: false }

export function SignInScreen() {
  const [email, setEmail] = useState<string>()
  return email ? (
    <CodeStep email={email} onBack={() => setEmail(undefined)} />
  ) : (
    <EmailStep onSent={setEmail} />
  )
}

function EmailStep({ onSent }: { onSent: (email: string) => void }) {
  const lastEmail = useAccount(({ me }) => me?.user.email)
  const form = useSchemaForm(routes.startSignIn.body, { email: lastEmail ?? '' })
  const start = useWrite(routes.startSignIn)
  return (
    <FormScreen
      {...page}
      form={form}
      submitLabel="Send code"
      onSubmit={(body) => start.mutateAsync({ body }).then(() => onSent(body.email))}
    >
      {(submit) => (
        <>
          {lastEmail && (
            <Notice
              tone="warning"
              message="Your sign-in ended. Sign in again, and any waiting check-ins will be sent."
            />
          )}
          <Text>
            Enter your e-mail address and we’ll send you a code. If you’re new, this makes your
            account.
          </Text>
          <TextField
            name="email"
            label="E-mail"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submit}
          />
          <PasskeySignIn />
        </>
      )}
    </FormScreen>
  )
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const form = useSchemaForm(codeProof, { email, code: '' })
  const resend = useWrite(routes.startSignIn)
  return (
    <FormScreen {...page} form={form} submitLabel="Sign in" onSubmit={proveIdentity}>
      {(submit) => (
        <>
          <Text>We sent a 6-digit code to {email}. It lasts 10 minutes.</Text>
          <TextField
            name="code"
            label="Code"
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={submit}
          />
          <PasskeySignIn email={email} />
          <Button
            kind="plain"
            label="Send a new code"
            busy={resend.isPending}
            onPress={() =>
              resend.mutate(
                { body: { email } },
                { onSuccess: () => showSnack('A new code is on its way'), onError: showFailure },
              )
            }
          />
          <Button kind="plain" label="Use another address" onPress={onBack} />
        </>
      )}
    </FormScreen>
  )
}
