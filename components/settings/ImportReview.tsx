import { useEffect, useState } from "react";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { Preference } from "@/database/backup/merge";
import { useTask } from "@/hooks/useTask";
import type { PendingImport } from "@/services/backup/backup";

import { ActionButton } from "../base/ActionButton";
import { Aside } from "../base/Aside";
import { Banner } from "../base/Banner";
import { ButtonRow } from "../base/ButtonRow";
import { FigureTable } from "../base/FigureTable";
import { Meter } from "../base/Meter";
import { ProblemBanner } from "../base/ProblemBanner";
import { ChoiceList } from "../forms/ChoiceList";
import { Field } from "../forms/Field";
import { DetailScreen } from "../layout/DetailScreen";

const PREFERENCES = ["phone", "backup"] as const;
const MOST_NUMBERS_NAMED = 10;

/** What an import would do, before it does it. */
export function ImportReview({
  pending,
  onClose,
}: {
  pending: PendingImport;
  onClose: () => void;
}) {
  const { tallies, sharedNumbers, settingsDiffer, isFreshPhone, createdAt } = pending;
  const { backup, notices, settings } = useServices();
  const { t, dateTime } = useFormat();
  const [preference, setPreference] = useState<Preference>(isFreshPhone ? "backup" : "phone");
  const [fraction, setFraction] = useState(0);
  useEffect(() => () => backup.discard(pending), [backup, pending]);

  const merge = useTask(async () => {
    await backup.merge(pending, preference, setFraction);
    // The backup may have brought another language.
    notices.confirm(settings.formatStore.getState().t("backup.imported"));
    onClose();
  }, "inline");

  const table = {
    columns: ["", t("backup.added"), t("backup.same"), t("backup.different")],
    rows: tallies.map(({ table, added, same, different }) => [
      t(`backup.tables.${table}`),
      ...[added, same, different].map(String),
    ]),
  };
  const footer = (
    <>
      <ProblemBanner problem={merge.problem} detail={t("backup.unchanged")} />
      {merge.isBusy && <Meter label={t("backup.import")} fraction={fraction} />}
      <ButtonRow>
        {!merge.isBusy && (
          <ActionButton look="outlined" label={t("common.cancel")} onPress={onClose} />
        )}
        <ActionButton
          icon="check"
          label={t("backup.confirm")}
          isBusy={merge.isBusy}
          onPress={merge.run}
        />
      </ButtonRow>
    </>
  );

  return (
    <DetailScreen
      title={t("backup.import")}
      subtitle={t("backup.madeAt", { when: dateTime(createdAt) })}
      footer={footer}
    >
      <FigureTable title={t("backup.contents")} table={table} />
      {sharedNumbers.length > 0 && (
        <Banner
          tone="caution"
          icon="certificate-outline"
          title={t("backup.sharedNumbers", { count: sharedNumbers.length })}
          detail={sharedNumbers.slice(0, MOST_NUMBERS_NAMED).join(", ")}
        />
      )}
      {(settingsDiffer || tallies.some(({ different }) => different > 0)) && (
        <Field label={t("backup.whereDifferent")}>
          <ChoiceList
            choices={PREFERENCES.map((value) => ({ value, label: t(`backup.prefer.${value}`) }))}
            chosen={preference}
            onChoose={setPreference}
          />
        </Field>
      )}
      <Aside>{t("backup.deletesNothing")}</Aside>
    </DetailScreen>
  );
}
