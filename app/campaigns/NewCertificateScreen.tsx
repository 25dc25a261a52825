import { CertificateForm } from "@/components/certificates/CertificateForm";
import { PendingScreen } from "@/components/layout/PendingScreen";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useRecords } from "@/hooks/useRecords";

import type { ScreenProps } from "../navigation/routes";

export function NewCertificateScreen({ route, navigation }: ScreenProps<"NewCertificate">) {
  const { campaignId } = route.params;
  const { campaigns, certificates } = useServices();
  const { t } = useFormat();
  const query = useRecords(["certificateDraft", campaignId], async () => {
    const campaign = await campaigns.open(campaignId);
    return { campaign, relatedChecks: await certificates.relatedChecks(campaign) };
  });

  if (!query.data) return <PendingScreen title={t("certificates.newTitle")} query={query} />;
  return (
    <CertificateForm
      {...query.data}
      onIssued={(certificateId) =>
        navigation.replace("Certificate", { certificateId, sharesAtOnce: true })
      }
    />
  );
}
