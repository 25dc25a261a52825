import { useState } from "react";
import { useStore } from "zustand";

import { ActionButton } from "@/components/base/ActionButton";
import { AppText } from "@/components/base/AppText";
import { Banner } from "@/components/base/Banner";
import { Meter } from "@/components/base/Meter";
import { ProblemBanner } from "@/components/base/ProblemBanner";
import { Surface } from "@/components/base/Surface";
import { DetailScreen } from "@/components/layout/DetailScreen";
import { ImportReview } from "@/components/settings/ImportReview";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useTask } from "@/hooks/useTask";
import type { PendingImport } from "@/services/backup/backup";
import { lastBackupText } from "@/services/wording/labels";

export function BackupScreen() {
  const { backup, settings, ports } = useServices();
  const format = useFormat();
  const { t } = format;
  const lastBackupAt = useStore(settings.store, (state) => state.lastBackupAt);
  const [fraction, setFraction] = useState(0);
  const [pending, setPending] = useState<PendingImport | null>(null);

  const exporting = useTask(async () => {
    setFraction(0);
    await backup.exportAndShare(setFraction);
    // The share sheet does not say whether it was cancelled, and a false date would reassure.
    const answer = await ports.dialogs.ask({
      title: t("backup.savedTitle"),
      message: t("backup.savedMessage"),
      choices: [{ answer: "yes", label: t("common.yes") }],
      cancelLabel: t("common.no"),
    });
    if (answer) await settings.update({ lastBackupAt: Date.now() });
  }, "inline");
  const picking = useTask(async () => setPending(await backup.pickAndInspect()), "inline");

  if (pending) return <ImportReview pending={pending} onClose={() => setPending(null)} />;
  return (
    <DetailScreen title={t("backup.title")}>
      <Banner
        tone={lastBackupAt ? "info" : "caution"}
        icon="backup-restore"
        title={lastBackupText(format, lastBackupAt)}
        detail={t("backup.onlyCopy")}
      />
      <Surface>
        <AppText>{t("backup.exportText")}</AppText>
        {exporting.isBusy && <Meter label={t("backup.export")} fraction={fraction} />}
        <ProblemBanner problem={exporting.problem} />
        <ActionButton
          icon="export-variant"
          label={t("backup.export")}
          isBusy={exporting.isBusy}
          onPress={exporting.run}
        />
      </Surface>
      <Surface>
        <AppText>{t("backup.importText")}</AppText>
        <ProblemBanner problem={picking.problem} detail={t("backup.unchanged")} />
        <ActionButton
          look="outlined"
          icon="import"
          label={t("backup.import")}
          isBusy={picking.isBusy}
          onPress={picking.run}
        />
      </Surface>
    </DetailScreen>
  );
}
