import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextEntry } from "@/components/forms/TextEntry";
import { PendingScreen } from "@/components/layout/PendingScreen";
import { JobFields } from "@/components/recording/JobFields";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { Campaign } from "@/domain/records/campaign";
import { useCampaign } from "@/hooks/useCampaign";
import { campaignForm } from "@/services/forms/campaignForms";

import type { ScreenProps } from "../navigation/routes";

export function EditCampaignScreen({ route }: ScreenProps<"EditCampaign">) {
  const title = useFormat().t("campaigns.edit");
  const query = useCampaign(route.params.campaignId);
  return query.data ? (
    <Form title={title} campaign={query.data} />
  ) : (
    <PendingScreen title={title} query={query} />
  );
}

function Form({ title, campaign }: { title: string; campaign: Campaign }) {
  const { id, customerId, equipmentId, operatorId, notes, remarks } = campaign;
  const { campaigns } = useServices();
  const format = useFormat();
  const { t } = format;
  const form = useForm({
    resolver: zodResolver(campaignForm(format)),
    defaultValues: { job: { customerId, equipmentId, operatorId }, notes, remarks },
  });

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={({ job, ...texts }) => campaigns.edit(id, job, texts)}
    >
      <Controller
        control={form.control}
        name="job"
        render={({ field }) => (
          <JobFields
            job={field.value}
            onChange={(changes) => field.onChange({ ...field.value, ...changes })}
          />
        )}
      />
      <TextEntry
        multiline
        control={form.control}
        name="notes"
        label={t("campaigns.notes")}
        hint={t("campaigns.notesHint")}
      />
      <TextEntry
        multiline
        control={form.control}
        name="remarks"
        label={t("campaigns.remarks")}
        hint={t("campaigns.remarksHint")}
      />
    </FormScreen>
  );
}
