import type { ReactNode } from 'react';
import * as z from 'zod';
import { Form, SubmitButton } from '../../components/kit/Form';
import { TextField } from '../../components/kit/FormFields';
import { Page } from '../../components/kit/Page';
import { Section } from '../../components/kit/Section';
import { useAppForm } from '../../hooks/core/useAppForm';
import { useServerAddress } from '../../hooks/core/useServerAddress';
import { serverOrigin } from '../../models/common/serverOrigin';

const schema = z.object({ address: serverOrigin });

/** The first launch of a phone app that was built without a server's address. */
export function ConnectPage(): ReactNode {
  const { connect } = useServerAddress();
  const form = useAppForm({
    schema,
    defaultValues: { address: '' },
    save: ({ address }) => connect(address),
    guard: false,
  });
  return (
    <Page
      title="Connect to your practice"
      refreshable={false}
      footer={
        <SubmitButton form={form} needsConnection={false}>
          Connect
        </SubmitButton>
      }
    >
      <Form form={form}>
        <Section padded note="Each practice runs its own server. You need to enter this only once.">
          <TextField
            form={form}
            name="address"
            label="Practice address"
            hint="Paste your invitation link, or ask your administrator."
            placeholder="clinic.example.org"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect="off"
            enterKeyHint="go"
          />
        </Section>
      </Form>
    </Page>
  );
}
