import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextEntry } from "@/components/forms/TextEntry";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { companyForm } from "@/services/forms/settingsForms";

export function CompanyScreen() {
  const { store, update } = useServices().settings;
  const format = useFormat();
  const { t } = format;
  const { companyName, logoText } = store.getState();
  const form = useForm({
    resolver: zodResolver(companyForm(format)),
    defaultValues: { companyName, logoText },
  });

  return (
    <FormScreen title={t("settings.letterhead")} form={form} onSave={update}>
      <TextEntry
        control={form.control}
        name="companyName"
        label={t("settings.companyName")}
        hint={t("certificates.companyHint")}
        autoCapitalize="words"
      />
      <TextEntry
        control={form.control}
        name="logoText"
        label={t("settings.logoText")}
        hint={t("settings.logoHint")}
        autoCorrect={false}
      />
    </FormScreen>
  );
}
