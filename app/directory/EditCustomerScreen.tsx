import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { FormScreen } from "@/components/forms/FormScreen";
import { TextEntry } from "@/components/forms/TextEntry";
import { PendingScreen } from "@/components/layout/PendingScreen";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { Customer } from "@/domain/records/directory";
import { useDraft } from "@/hooks/useRecords";
import { customerForm } from "@/services/forms/directoryForms";

import type { ScreenProps } from "../navigation/routes";

export function EditCustomerScreen({ route }: ScreenProps<"EditCustomer">) {
  const { customerId } = route.params;
  const { customers } = useServices().directory;
  const title = useFormat().t(customerId ? "directory.customers.edit" : "directory.customers.add");
  const query = useDraft(async () => (customerId ? customers.find(customerId) : customers.blank()));
  return query.data ? (
    <Form title={title} customer={query.data} />
  ) : (
    <PendingScreen title={title} query={query} />
  );
}

function Form({ title, customer }: { title: string; customer: Customer }) {
  const { customers } = useServices().directory;
  const format = useFormat();
  const { t } = format;
  const form = useForm({ resolver: zodResolver(customerForm(format)), defaultValues: customer });

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={(values) => customers.save({ ...customer, ...values })}
    >
      <TextEntry
        control={form.control}
        name="name"
        label={t("directory.name")}
        autoCapitalize="words"
      />
      <TextEntry
        multiline
        control={form.control}
        name="siteAddress"
        label={t("directory.siteAddress")}
      />
      <TextEntry
        control={form.control}
        name="contact"
        label={t("directory.contact")}
        hint={t("directory.contactHint")}
        autoCorrect={false}
      />
    </FormScreen>
  );
}
