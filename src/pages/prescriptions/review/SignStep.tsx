import { type FormEvent, type ReactNode, useEffect, useId, useRef, useState } from 'react';
import { Button } from '../../../components/kit/Button';
import { Callout } from '../../../components/kit/Callout';
import { Field } from '../../../components/kit/Field';
import { Page } from '../../../components/kit/Page';
import { Choices } from '../../../components/kit/Segments';
import { MedicationLine } from '../../../components/prescriptions/MedicationLine';
import { explain, toast, toastError } from '../../../hooks/core/toast';
import { useSigning } from '../../../hooks/prescriptions/useSigning';
import type { SecondFactor } from '../../../hooks/signin/useSecondFactor';
import { AppError } from '../../../models/common/errors';
import { formatCount } from '../../../models/common/formats';
import type { PharmacyConnection } from '../../../models/prescriptions/connection';
import type { ReadyItem } from '../../../models/prescriptions/readyMark';
import { groupMonths } from '../../../models/prescriptions/series';
import { CONFIRMATION } from '../../../models/prescriptions/signedContent';
import type { Review } from '../../../models/prescriptions/views';
import { SecondFactorFields } from '../../signin/SecondFactorFields';
import type { Act } from '../visit';
import { LastEdit } from './LastEdit';
import { SigningTerms } from './SigningTerms';

const CONNECTION_NOTES: Record<PharmacyConnection, string | undefined> = {
  none: 'To print: there is no pharmacy connection',
  simulated: 'Simulated: not valid for dispensing',
  live: undefined,
};

/** One prescription, or the identical months of a series said once, so that all of it fits beside the prompt. */
function SignedItem({ months }: { months: [ReadyItem, ...ReadyItem[]] }): ReactNode {
  const [{ prescription, pharmacy }, ...later] = months;
  const edited = months
    .map((month) => month.prescription)
    .filter(({ last_change, provider_id }) => last_change?.by !== provider_id);
  return (
    <div className="sign-item">
      {edited.map((month) => (
        <LastEdit key={month.id} prescription={month} />
      ))}
      <MedicationLine
        prescription={prescription}
        laterFills={later.flatMap((month) => month.prescription.earliest_fill_date ?? [])}
      />
      <p className="quiet">
        To {pharmacy.name}
        {prescription.pharmacy_note && `, with the note: ${prescription.pharmacy_note}`}
      </p>
    </div>
  );
}

interface SignStepProps {
  ready: ReadyItem[];
  review: Review;
  sending: boolean;
  factor: SecondFactor;
  banner: ReactNode;
  act: Act;
  onSending: (sending: boolean) => void;
  onSigned: () => void;
  onBack: () => void;
}

/** The two-factor prompt, on one screen with what is being signed and the legal statement. */
export function SignStep({
  ready,
  review,
  sending,
  factor,
  banner,
  act,
  onSending,
  onSigned,
  onBack,
}: SignStepProps): ReactNode {
  const { dea_numbers } = review;
  const [deaNumber, setDeaNumber] = useState(
    dea_numbers.length === 1 ? dea_numbers[0]?.dea_number : undefined,
  );
  const [refusal, setRefusal] = useState<{ message: string; field?: boolean }>();
  const { sign, holdsProof } = useSigning(ready, factor, deaNumber);
  const drugs = groupMonths(ready, ({ prescription }) => prescription);
  const formId = useId();
  const form = useRef<HTMLFormElement>(null);

  const passed = factor.biometric?.state === 'passed';
  useEffect(() => {
    if (passed) form.current?.querySelector<HTMLElement>('.second-factor input:not([hidden])')?.focus();
  }, [passed]);

  async function submit(event: FormEvent): Promise<void> {
    event.preventDefault();
    if (sending) return;
    if (!deaNumber) {
      form.current?.querySelector<HTMLElement>('[type="radio"]')?.focus();
      return setRefusal({ message: 'Choose the registration to sign under', field: true });
    }
    setRefusal(undefined);
    onSending(true);
    try {
      if (await act(sign)) {
        toast(`${formatCount(ready.length, 'prescription')} signed`);
        return onSigned();
      }
    } catch (error) {
      // After a conflict this step gives way to the refreshed request, and its own message would go with it.
      if (error instanceof AppError && error.status === 409) toastError(error);
      else setRefusal({ message: explain(error) });
    }
    onSending(false);
  }

  return (
    <Page
      key="sign"
      title={ready.length > 1 ? `Sign ${ready.length} prescriptions` : 'Sign prescription'}
      subtitle={CONNECTION_NOTES[review.connection]}
      className="sign-step"
      refreshable={false}
      onBack={onBack}
      pinned={
        <>
          {banner}
          {drugs.length > 1 && (
            <p className="sign-names">
              Signing{' '}
              {drugs
                .map(([{ prescription }]) => `${prescription.drug_name} ${prescription.strength}`)
                .join('; ')}
            </p>
          )}
        </>
      }
      footer={
        <>
          {refusal && !refusal.field && <Callout alert tone="danger" title={refusal.message} />}
          <Button
            kind="primary"
            type="submit"
            form={formId}
            needsConnection
            busy={sending}
            disabled={factor.blocked}
          >
            {CONFIRMATION}
          </Button>
        </>
      }
    >
      <form id={formId} ref={form} className="sign-sheet" noValidate onSubmit={(event) => void submit(event)}>
        {drugs.map((months) => (
          <SignedItem key={months[0].prescription.id} months={months} />
        ))}
        {dea_numbers.length > 1 && (
          <Field label="Sign under" error={refusal?.field && !deaNumber ? refusal.message : undefined}>
            {() => (
              <Choices
                label="DEA registration"
                options={dea_numbers.map(({ dea_number, state }) => ({
                  value: dea_number,
                  label: `${dea_number} (${state})`,
                }))}
                value={deaNumber}
                disabled={holdsProof}
                onChange={setDeaNumber}
              />
            )}
          </Field>
        )}
        <SigningTerms review={review} deaNumber={deaNumber} />

        {holdsProof ? (
          <Callout tone="accent" title="Your identity is confirmed">
            Confirm again to finish signing.
          </Callout>
        ) : (
          <SecondFactorFields factor={factor} />
        )}
      </form>
    </Page>
  );
}
