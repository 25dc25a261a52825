import type { CheckSummary } from "@/domain/records/document";
import { dotted } from "@/services/wording/format";

import { VERDICT_ICONS } from "./checkIcons";
import { Banner } from "../base/Banner";
import { VERDICT_TONES } from "../campaigns/VerdictBadge";

export function CheckResult({
  summary: { title, verdict, verdictLabel, statement },
}: {
  summary: CheckSummary;
}) {
  return (
    <Banner
      tone={VERDICT_TONES[verdict]}
      icon={VERDICT_ICONS[verdict]}
      title={dotted(title, verdictLabel)}
      detail={statement}
    />
  );
}
