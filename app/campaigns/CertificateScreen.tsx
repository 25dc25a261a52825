import { useEffect, useEffectEvent } from "react";
import { Image, StyleSheet } from "react-native";

import { ActionButton } from "@/components/base/ActionButton";
import { DeleteButton } from "@/components/base/DeleteButton";
import { FactList } from "@/components/base/FactList";
import { ProblemBanner } from "@/components/base/ProblemBanner";
import { Prose } from "@/components/base/Prose";
import { VerdictBadge } from "@/components/campaigns/VerdictBadge";
import { CheckResult } from "@/components/checks/CheckResult";
import { DetailScreen } from "@/components/layout/DetailScreen";
import { PendingScreen } from "@/components/layout/PendingScreen";
import { RADIUS } from "@/constants/design";
import { LIGHT } from "@/constants/palettes";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useRecords } from "@/hooks/useRecords";
import { useTask } from "@/hooks/useTask";

import type { ScreenProps } from "../navigation/routes";

export function CertificateScreen({ route }: ScreenProps<"Certificate">) {
  const { certificateId, sharesAtOnce } = route.params;
  const { certificates } = useServices();
  const { t, dateTime } = useFormat();
  const query = useRecords(["certificate", certificateId], () => certificates.find(certificateId));
  const share = useTask(() => certificates.share(certificateId), "inline");

  const shareNow = useEffectEvent(share.run);
  useEffect(() => {
    if (sharesAtOnce) shareNow();
  }, [sharesAtOnce]);

  if (!query.data) return <PendingScreen title={t("certificates.documentTitle")} query={query} />;
  const { number, result, createdAt, remarks, signaturePng, content } = query.data;
  const title = t("certificates.named", { number });

  const footer = (
    <>
      <ProblemBanner problem={share.problem} detail={t("certificates.kept")} />
      <ActionButton
        icon="export-variant"
        label={t("certificates.share")}
        isBusy={share.isBusy}
        onPress={share.run}
      />
    </>
  );

  return (
    <DetailScreen
      title={title}
      subtitle={dateTime(createdAt)}
      accessory={<VerdictBadge verdict={result} />}
      footer={footer}
    >
      {content.checks.map((summary) => (
        <CheckResult key={summary.title} summary={summary} />
      ))}
      {content.groups.map((group) => (
        <FactList key={group.title} {...group} />
      ))}
      <Prose title={content.remarksTitle} text={remarks} />
      <FactList {...content.signatory} />
      <Image
        alt={content.signatory.title}
        source={{ uri: `data:image/png;base64,${signaturePng}` }}
        resizeMode="contain"
        style={styles.signature}
      />
      <DeleteButton
        name={title}
        message={t("certificates.deleteMessage")}
        ways={[{ remove: () => certificates.remove(certificateId) }]}
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  signature: { height: 140, borderRadius: RADIUS.card, backgroundColor: LIGHT.card },
});
