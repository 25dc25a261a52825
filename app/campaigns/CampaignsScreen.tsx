import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { NothingHere } from "@/components/base/NothingHere";
import { SegmentBar } from "@/components/base/SegmentBar";
import { CampaignCard } from "@/components/campaigns/CampaignCard";
import { CertificateCard } from "@/components/certificates/CertificateCard";
import { SearchBox } from "@/components/forms/SearchBox";
import { ListControls } from "@/components/layout/ListControls";
import { TabList } from "@/components/layout/TabList";
import { TabScreen } from "@/components/layout/TabScreen";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { usePagedRecords } from "@/hooks/useRecords";

const SEGMENTS = ["campaigns", "certificates"] as const;

export function CampaignsScreen() {
  const services = useServices();
  const navigation = useNavigation();
  const { t } = useFormat();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>("campaigns");
  const [query, setQuery] = useState("");
  const campaigns = usePagedRecords(["campaigns", query], (page) =>
    services.campaigns.list({ query, page }),
  );
  const certificates = usePagedRecords(["certificates", query], (page) =>
    services.certificates.list({ query, page }),
  );
  const goToLive = {
    label: t("campaigns.goToLive"),
    onPress: () => navigation.navigate("Tabs", { screen: "Live" }),
  };

  return (
    <TabScreen title={t("tabs.campaigns")} overline={t("campaigns.overline")}>
      <ListControls>
        <SegmentBar
          values={SEGMENTS}
          chosen={segment}
          onChoose={setSegment}
          labelOf={(name) => t(`${name}.title`)}
        />
        <SearchBox label={t(`${segment}.search`)} value={query} onChange={setQuery} />
      </ListControls>
      {segment === "campaigns" && (
        <TabList
          query={campaigns}
          search={query}
          cardOf={(campaign) => <CampaignCard campaign={campaign} />}
          whenEmpty={
            <NothingHere icon="chart-line" title={t("campaigns.empty")} action={goToLive} />
          }
        />
      )}
      {segment === "certificates" && (
        <TabList
          query={certificates}
          search={query}
          cardOf={(certificate) => <CertificateCard certificate={certificate} />}
          whenEmpty={
            <NothingHere
              icon="certificate-outline"
              title={t("certificates.empty")}
              text={t("certificates.emptyText")}
            />
          }
        />
      )}
    </TabScreen>
  );
}
