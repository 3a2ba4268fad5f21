import { useMemo, type ReactNode } from 'react';
import { encode } from 'uqr';
import { inGroups } from '../../models/signin/secrets';
import { enrolmentLink } from '../../models/signin/totp';
import './keys.css';

/** A new authenticator key in all three forms: QR code, link and text. */
export function AuthenticatorKey({ secret, email }: { secret: string; email: string }): ReactNode {
  const link = enrolmentLink(secret, email);
  const { size, modules } = useMemo(() => {
    const { data, size: side } = encode(link, { border: 4 });
    const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
    return { size: side, modules: squares.join('') };
  }, [link]);
  return (
    <div className="authenticator-key">
      <svg
        role="img"
        aria-label="QR code of the key"
        viewBox={`0 0 ${size} ${size}`}
        shapeRendering="crispEdges"
      >
        <path d={modules} />
      </svg>
      <p className="quiet">
        Scan this with an authenticator app, <a href={link}>open it in one on this device</a>, or type the
        key:
      </p>
      <code>{inGroups(secret)}</code>
    </div>
  );
}
