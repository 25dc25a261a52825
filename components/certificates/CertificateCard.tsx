import { useNavigation } from "@react-navigation/native";

import { useFormat } from "@/contexts/FormatContext";
import type { CertificateListing } from "@/domain/records/certificate";
import { dotted } from "@/services/wording/format";

import { LinkCard } from "../base/LinkCard";
import { VerdictBadge } from "../campaigns/VerdictBadge";

export function CertificateCard({ certificate }: { certificate: CertificateListing }) {
  const { id, number, result, createdAt, customerName, equipmentLabel } = certificate;
  const navigation = useNavigation();
  const { dateTime } = useFormat();
  return (
    <LinkCard
      icon="certificate-outline"
      title={number}
      lines={[dotted(equipmentLabel, customerName), dateTime(createdAt)]}
      badge={<VerdictBadge verdict={result} />}
      onPress={() => navigation.navigate("Certificate", { certificateId: id })}
    />
  );
}
