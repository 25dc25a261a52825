import { useQuery } from "@tanstack/react-query";

import { Pending } from "@/components/base/Pending";
import { InstrumentNotice } from "@/components/instruments/InstrumentNotice";
import { ParametersForm } from "@/components/instruments/ParametersForm";
import { DetailScreen } from "@/components/layout/DetailScreen";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useInstrument } from "@/hooks/useInstrument";

import type { ScreenProps } from "../navigation/routes";

export function ParametersScreen({ route }: ScreenProps<"Parameters">) {
  const { instrumentId } = route.params;
  const { parameters } = useServices();
  const { t } = useFormat();
  const { isConnected } = useInstrument(instrumentId);
  const query = useQuery({
    queryKey: ["parameters", instrumentId],
    queryFn: () => parameters.read(instrumentId),
    enabled: isConnected,
  });

  if (query.data) return <ParametersForm instrumentId={instrumentId} initial={query.data} />;
  return (
    <DetailScreen title={t("parameters.title")}>
      {isConnected ? <Pending query={query} /> : <InstrumentNotice instrumentId={instrumentId} />}
    </DetailScreen>
  );
}
