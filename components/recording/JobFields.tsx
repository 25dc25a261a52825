import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import type { Job } from "@/domain/records/campaign";
import { useRecords } from "@/hooks/useRecords";
import { useTask } from "@/hooks/useTask";
import { dotted } from "@/services/wording/format";

import { CustomerPicker } from "../directory/CustomerPicker";
import { Picker } from "../forms/Picker";

/** Customer, that customer's equipment, and operator. Each can be added on the spot by its name. */
export function JobFields({
  job,
  onChange,
}: {
  job: Job;
  onChange: (changes: Partial<Job>) => void;
}) {
  const { equipment, operators } = useServices().directory;
  const { t } = useFormat();
  const { customerId } = job;
  const people = useRecords(["operators", ""], () => operators.list()).data ?? [];
  const units =
    useRecords(["equipmentOf", customerId], async () =>
      customerId ? equipment.list({ customerId }) : [],
    ).data ?? [];

  function chooseCustomer(chosenId: string | null): void {
    if (chosenId !== customerId) onChange({ customerId: chosenId, equipmentId: null });
  }

  const addUnit = useTask(async (ownerId: string, label: string) => {
    const unit = { ...equipment.blank(ownerId), label };
    await equipment.save(unit);
    onChange({ equipmentId: unit.id });
  });

  const addOperator = useTask(async (name: string) => {
    const operator = { ...(await operators.blank()), name };
    await operators.save(operator);
    onChange({ operatorId: operator.id });
  });

  return (
    <>
      <CustomerPicker isOptional customerId={customerId} onChoose={chooseCustomer} />
      {customerId !== null && (
        <Picker
          label={t("job.equipment")}
          choices={units.map(({ id, label, type, refrigerant }) => ({
            value: id,
            label,
            detail: dotted(type, refrigerant),
          }))}
          chosen={job.equipmentId}
          onChoose={(equipmentId) => onChange({ equipmentId })}
          onClear={() => onChange({ equipmentId: null })}
          onAdd={(label) => addUnit.run(customerId, label)}
        />
      )}
      <Picker
        label={t("job.operator")}
        choices={people.map(({ id, name }) => ({ value: id, label: name }))}
        chosen={job.operatorId}
        onChoose={(operatorId) => onChange({ operatorId })}
        onClear={() => onChange({ operatorId: null })}
        onAdd={addOperator.run}
      />
    </>
  );
}
