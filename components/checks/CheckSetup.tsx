import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { CheckKind } from "@/domain/checks/check";
import type { JobChoice } from "@/hooks/useJob";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useTask } from "@/hooks/useTask";

import { ActionButton } from "../base/ActionButton";
import { Aside } from "../base/Aside";
import { ProblemBanner } from "../base/ProblemBanner";
import { DetailScreen } from "../layout/DetailScreen";
import { LiveWarnings } from "../live/LiveWarnings";
import { NewJobFields } from "../recording/NewJobFields";

interface Props {
  kind: CheckKind;
  choice: JobChoice;
  /** Whether criteria have been typed. */
  isDirty: boolean;
  onStart: () => Promise<void>;
  children: ReactNode;
}

/** The frame of each check's first screen. Once `onStart` has a recording running, it leads there. */
export function CheckSetup({ kind, choice, isDirty, onStart, children }: Props) {
  const { recorder } = useServices();
  const navigation = useNavigation();
  const { t } = useFormat();
  const allowLeaving = useLeaveGuard(isDirty || choice.job.customerId !== null);

  const start = useTask(async () => {
    await onStart();
    if (!recorder.isBusy()) return;
    allowLeaving();
    navigation.dispatch(StackActions.replace("Recording"));
  }, "inline");

  const footer = (
    <>
      <ProblemBanner problem={start.problem} />
      <ActionButton
        icon="play"
        label={t("common.start")}
        isBusy={start.isBusy}
        onPress={start.run}
      />
    </>
  );

  return (
    <DetailScreen
      title={t(`checks.kinds.${kind}`)}
      subtitle={t(`checks.${kind}.purpose`)}
      footer={footer}
    >
      <LiveWarnings />
      <Aside>{t(`checks.${kind}.preparation`)}</Aside>
      <NewJobFields choice={choice} />
      {children}
    </DetailScreen>
  );
}
