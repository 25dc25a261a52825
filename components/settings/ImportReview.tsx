import { usePreventRemove } from "@react-navigation/native";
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
import { OnOffRow } from "../base/OnOffRow";
import { ProblemBanner } from "../base/ProblemBanner";
import { RowGroup } from "../base/RowGroup";
import { type Choice, ChoiceList } from "../forms/ChoiceList";
import { Field } from "../forms/Field";
import { DetailScreen } from "../layout/DetailScreen";

const MOST_NUMBERS_NAMED = 10;

/** What an import would do, before it does it. */
export function ImportReview({
  pending,
  onClose,
}: {
  pending: PendingImport;
  onClose: () => void;
}) {
  const { tallies, sharedNumbers, settingsDiffer, isPhoneEmpty, createdAt } = pending;
  const { backup, notices, settings } = useServices();
  const { t, dateTime } = useFormat();
  const [preference, setPreference] = useState<Preference>("phone");
  // A replacement phone, with nothing of its own yet, surely wants the old one's settings.
  const [takesSettings, setTakesSettings] = useState(
    isPhoneEmpty && settings.store.getState().companyName === "",
  );
  const [fraction, setFraction] = useState(0);
  useEffect(() => () => backup.discard(pending), [backup, pending]);

  const merge = useTask(async () => {
    await backup.merge(pending, preference, setFraction);
    if (takesSettings) backup.adoptSettings(pending).catch(notices.report);
    // The backup may have brought another language.
    notices.confirm(settings.formatStore.getState().t("backup.imported"));
    onClose();
  }, "inline");
  // Leaving would remove the file from under the import.
  usePreventRemove(merge.isBusy, () => undefined);

  const differing = tallies.reduce((sum, { different }) => sum + different, 0);
  const preferences: Choice<Preference>[] = [
    { value: "phone", label: t("backup.prefer.phone") },
    {
      value: "backup",
      label: t("backup.prefer.backup"),
      detail: t("backup.overwrites", { count: differing }),
    },
  ];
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
      {differing > 0 && (
        <Field label={t("backup.whereDifferent")}>
          <ChoiceList choices={preferences} chosen={preference} onChoose={setPreference} />
        </Field>
      )}
      <RowGroup>
        {settingsDiffer && (
          <OnOffRow
            title={t("backup.takeSettings")}
            isOn={takesSettings}
            onChange={setTakesSettings}
          />
        )}
      </RowGroup>
      <Aside>{t("backup.deletesNothing")}</Aside>
    </DetailScreen>
  );
}
