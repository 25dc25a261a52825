import type { Tone } from "@/constants/palettes";
import { useFormat } from "@/contexts/FormatContext";
import type { Verdict } from "@/domain/checks/hold";
import type { CertificateResult } from "@/domain/records/certificate";

import { StateBadge } from "../base/StateBadge";

export const VERDICT_TONES: Record<Verdict | CertificateResult, Tone> = {
  pass: "good",
  fail: "danger",
  inconclusive: "caution",
  observations: "caution",
};

export function VerdictBadge({ verdict }: { verdict: Verdict | CertificateResult }) {
  const { t } = useFormat();
  return <StateBadge tone={VERDICT_TONES[verdict]} label={t(`verdicts.${verdict}`)} />;
}
