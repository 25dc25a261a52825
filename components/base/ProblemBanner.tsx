import { useFormat } from "@/contexts/FormatContext";
import type { ProblemCode } from "@/domain/problem";

import { Banner } from "./Banner";

interface Props {
  problem: ProblemCode | null | undefined;
  detail?: string;
  onRetry?: () => void;
}

export function ProblemBanner({ problem, detail, onRetry }: Props) {
  const { t } = useFormat();
  if (!problem) return null;
  const action = onRetry && { label: t("common.retry"), onPress: onRetry };
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t(`problems.${problem}`)}
      detail={detail}
      action={action}
    />
  );
}
