import { FailureScreen } from "@/components/layout/FailureScreen";
import { useFormat } from "@/contexts/FormatContext";
import type { ProblemCode } from "@/domain/problem";

export function LaunchFailureScreen({
  problem,
  onRetry,
}: {
  problem: ProblemCode;
  onRetry: () => void;
}) {
  const { t } = useFormat();
  const advice = problem === "unexpected" ? t("failure.restartPhone") : t(`problems.${problem}`);
  return (
    <FailureScreen
      title={t("failure.databaseTitle")}
      text={`${advice} ${t("failure.databaseText")}`}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
