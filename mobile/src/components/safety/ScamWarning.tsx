import { detectScamSignals, type ScamSignal } from '@barsati/domain';
import { useMemo, type ReactElement } from 'react';

import { useExternalLink } from '../../hooks/externalLinks';
import { SafetyNote } from './SafetyNote';

const HELPLINE_NUMBER = '1930';

const SIGNAL_ADVICE: Record<ScamSignal, string> = {
  advance_payment: "Don't pay a token, deposit or visit fee until you have seen the place.",
  qr_code: 'Scanning a QR code sends money. You never need to scan one to receive money.',
  code_request: 'Keep every OTP and PIN to yourself. No owner or flatmate needs one.',
  absent_owner: "Be careful when an owner is away and can't show the place. It's a common trick.",
};

interface ScamWarningProps {
  text: string;
  onReport: () => void;
  className?: string;
}

/** Renders nothing unless `text` has a scam signal. */
export function ScamWarning({ text, onReport, className }: ScamWarningProps): ReactElement | null {
  const signals = useMemo(() => detectScamSignals(text), [text]);
  const callHelpline = useExternalLink(
    `tel:${HELPLINE_NUMBER}`,
    `Dial ${HELPLINE_NUMBER} from any phone.`,
  );
  if (signals.length === 0) return null;

  return (
    <SafetyNote
      tone="warning"
      icon="shield-half-outline"
      title="Stay safe"
      paragraphs={[
        ...signals.map((signal) => SIGNAL_ADVICE[signal]),
        `Lost money? India's cyber-fraud helpline is ${HELPLINE_NUMBER}.`,
      ]}
      actions={[
        { label: 'Report this', onPress: onReport },
        { label: `Call ${HELPLINE_NUMBER}`, onPress: callHelpline },
      ]}
      className={className}
    />
  );
}
