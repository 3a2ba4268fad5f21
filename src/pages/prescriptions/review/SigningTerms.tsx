import type { ReactNode } from 'react';
import { formatDate } from '../../../models/common/formats';
import { formatAddress } from '../../../models/patients/demographics';
import { fullName } from '../../../models/patients/names';
import { LEGAL_STATEMENT } from '../../../models/prescriptions/signedContent';
import type { Review } from '../../../models/prescriptions/views';

interface SigningTermsProps {
  review: Review;
  /** The one chosen from several. */
  deaNumber?: string;
  pharmacy?: string;
}

/** The rest of what 21 CFR 1311.120(b)(9) puts before a signer. */
export function SigningTerms({ review, deaNumber, pharmacy }: SigningTermsProps): ReactNode {
  const { summary, prescriber, issue_date, dea_numbers } = review;
  const registrations = deaNumber ?? dea_numbers.map(({ dea_number }) => dea_number).join(' or ');
  return (
    <dl className="signing-terms">
      <div>
        <dt>Issue date</dt> <dd>{formatDate(issue_date)}</dd>
      </div>
      {pharmacy && (
        <div>
          <dt>Pharmacy</dt> <dd>{pharmacy}</dd>
        </div>
      )}
      <div>
        <dt>Patient</dt>{' '}
        <dd>
          {fullName(summary.patient)}, {formatAddress(summary.patient) ?? 'address not recorded'}
        </dd>
      </div>
      <div>
        <dt>Prescriber</dt>{' '}
        <dd>
          {prescriber.full_name}, DEA {registrations || 'not recorded'}, {formatAddress(prescriber)}
        </dd>
      </div>
    </dl>
  );
}

export function LegalStatement(): ReactNode {
  return <p className="legal-statement">{LEGAL_STATEMENT}</p>;
}
