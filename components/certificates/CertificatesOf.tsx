import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { usePagedRecords } from "@/hooks/useRecords";

import { CertificateCard } from "./CertificateCard";
import { PagedSection } from "../base/PagedSection";

export function CertificatesOf(owner: { campaignId: string } | { equipmentId: string }) {
  const { certificates } = useServices();
  const { t } = useFormat();
  const query = usePagedRecords(["certificates", owner], (page) =>
    certificates.list({ ...owner, page }),
  );
  return (
    <PagedSection
      title={t("certificates.title")}
      query={query}
      cardOf={(certificate) => <CertificateCard certificate={certificate} />}
    />
  );
}
