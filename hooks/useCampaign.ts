import { useServices } from "@/contexts/ServicesContext";

import { useRecords } from "./useRecords";

export function useCampaign(id: string) {
  const { campaigns } = useServices();
  return useRecords(["campaign", id], () => campaigns.open(id));
}
