import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { Aside } from "@/components/base/Aside";
import { FormScreen } from "@/components/forms/FormScreen";
import { QuantityEntry } from "@/components/forms/QuantityEntry";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { altitudeForm } from "@/services/forms/settingsForms";

export function AltitudeScreen() {
  const { store, update } = useServices().settings;
  const format = useFormat();
  const title = format.t("settings.altitude");
  const { altitudeMetres } = store.getState();
  const form = useForm({
    resolver: zodResolver(altitudeForm(format, altitudeMetres)),
    defaultValues: { altitudeMetres: format.setting("altitude", altitudeMetres) },
  });

  return (
    <FormScreen title={title} form={form} onSave={update}>
      <QuantityEntry
        control={form.control}
        name="altitudeMetres"
        quantity="altitude"
        label={title}
      />
      <Aside>{format.t("settings.altitudeHint")}</Aside>
    </FormScreen>
  );
}
