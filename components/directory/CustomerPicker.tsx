import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useRecords } from "@/hooks/useRecords";
import { useTask } from "@/hooks/useTask";

import { Picker } from "../forms/Picker";

interface Props {
  customerId: string | null;
  onChoose: (customerId: string | null) => void;
  isOptional?: boolean;
  error?: string;
}

export function CustomerPicker({ customerId, onChoose, isOptional, error }: Props) {
  const { customers } = useServices().directory;
  const { t } = useFormat();
  const all = useRecords(["customers", ""], () => customers.list()).data ?? [];
  const choices = all.map(({ id, name, siteAddress }) => ({
    value: id,
    label: name,
    detail: siteAddress,
  }));

  const add = useTask(async (name: string) => {
    const customer = { ...customers.blank(), name };
    await customers.save(customer);
    onChoose(customer.id);
  });

  return (
    <Picker
      label={t("job.customer")}
      error={error}
      choices={choices}
      chosen={customerId}
      onChoose={onChoose}
      onAdd={add.run}
      onClear={isOptional ? () => onChoose(null) : undefined}
    />
  );
}
