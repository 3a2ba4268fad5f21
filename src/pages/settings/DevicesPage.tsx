import type { ReactNode } from 'react';
import { Page } from '../../components/kit/Page';
import { Section } from '../../components/kit/Section';
import { DeviceList } from './DeviceList';

export function DevicesPage(): ReactNode {
  return (
    <Page title="Signed-in devices">
      <Section note="Revoking signs a device out at once and removes its biometric key. It wipes what it holds as soon as it connects. If your authenticator was on it, remove that too, under Sign-in and security.">
        <DeviceList />
      </Section>
    </Page>
  );
}
