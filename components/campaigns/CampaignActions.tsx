import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useCancellation } from "@/hooks/useCancellation";
import { useTask } from "@/hooks/useTask";
import { EXPORT_TYPES, type ExportType } from "@/services/reports/reports";

import { ActionButton } from "../base/ActionButton";
import { AppText } from "../base/AppText";
import { ButtonRow } from "../base/ButtonRow";
import { Meter } from "../base/Meter";
import { Row } from "../base/Row";
import { MenuSheet } from "../sheets/MenuSheet";

const EXPORT_ICONS = { pdf: "file-chart-outline", csv: "table", xml: "xml" } as const;

/** Export and Generate certificate. While an export runs, its progress takes their place. */
export function CampaignActions({ campaignId }: { campaignId: string }) {
  const { reports } = useServices();
  const navigation = useNavigation();
  const { t } = useFormat();
  const { newSignal, cancel } = useCancellation();
  const [isChoosing, setChoosing] = useState(false);
  const [fraction, setFraction] = useState(0);

  const exporting = useTask((type: ExportType) => {
    setFraction(0);
    return reports.exportAndShare(campaignId, type, {
      signal: newSignal(),
      onProgress: setFraction,
    });
  });

  if (exporting.isBusy) {
    return (
      <>
        <Meter label={t("exports.preparing")} fraction={fraction} />
        <Row spread>
          <AppText variant="strong">{t("exports.preparing")}</AppText>
          <ActionButton look="outlined" label={t("common.cancel")} onPress={cancel} />
        </Row>
      </>
    );
  }

  const entries = EXPORT_TYPES.map((type) => ({
    icon: EXPORT_ICONS[type],
    title: type.toUpperCase(),
    detail: t(`exports.${type}`),
    onPress: () => exporting.run(type),
  }));

  return (
    <>
      <ButtonRow>
        <ActionButton
          look="outlined"
          icon="export-variant"
          label={t("exports.title")}
          onPress={() => setChoosing(true)}
        />
        <ActionButton
          icon="certificate-outline"
          label={t("certificates.generate")}
          onPress={() => navigation.navigate("NewCertificate", { campaignId })}
        />
      </ButtonRow>
      {isChoosing && (
        <MenuSheet
          title={t("exports.title")}
          entries={entries}
          onClosed={() => setChoosing(false)}
        />
      )}
    </>
  );
}
