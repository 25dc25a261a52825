import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { CheckKind } from "@/domain/checks/check";
import type { JobChoice } from "@/hooks/useJob";
import { useTask } from "@/hooks/useTask";

import { ActionButton } from "../base/ActionButton";
import { Aside } from "../base/Aside";
import { ProblemBanner } from "../base/ProblemBanner";
import { DetailScreen } from "../layout/DetailScreen";
import { NewJobFields } from "../recording/NewJobFields";

interface Props {
  kind: CheckKind;
  job: JobChoice;
  onStart: () => Promise<void>;
  children: ReactNode;
}

/** The frame of each check's first screen. Once `onStart` has a recording running, it leads there. */
export function CheckSetup({ kind, job, onStart, children }: Props) {
  const { recorder } = useServices();
  const navigation = useNavigation();
  const { t } = useFormat();

  const start = useTask(async () => {
    await onStart();
    if (recorder.isBusy()) navigation.dispatch(StackActions.replace("Recording"));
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
      <Aside>{t(`checks.${kind}.preparation`)}</Aside>
      <NewJobFields choice={job} />
      {children}
    </DetailScreen>
  );
}
