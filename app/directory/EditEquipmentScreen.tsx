import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useStore } from "zustand";

import { CustomerPicker } from "@/components/directory/CustomerPicker";
import { FormScreen } from "@/components/forms/FormScreen";
import { Picker } from "@/components/forms/Picker";
import { QuantityEntry } from "@/components/forms/QuantityEntry";
import { TextEntry } from "@/components/forms/TextEntry";
import { PendingScreen } from "@/components/layout/PendingScreen";
import { refrigerantChoices } from "@/components/live/refrigerantChoices";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { type Equipment, METERING_DEVICES } from "@/domain/records/directory";
import { useDraft } from "@/hooks/useRecords";
import { equipmentForm } from "@/services/forms/directoryForms";
import { asTyped } from "@/services/forms/fieldRules";

import type { ScreenProps } from "../navigation/routes";

export function EditEquipmentScreen({ route }: ScreenProps<"EditEquipment">) {
  const { equipmentId, customerId = "" } = route.params;
  const { equipment } = useServices().directory;
  const title = useFormat().t(equipmentId ? "directory.equipment.edit" : "directory.equipment.add");
  const query = useDraft(async () =>
    equipmentId ? equipment.find(equipmentId) : equipment.blank(customerId),
  );
  return query.data ? (
    <Form title={title} unit={query.data} />
  ) : (
    <PendingScreen title={title} query={query} />
  );
}

function Form({ title, unit }: { title: string; unit: Equipment }) {
  const { directory, settings } = useServices();
  const format = useFormat();
  const { t } = format;
  const recent = useStore(settings.store, (state) => state.recentRefrigerants);
  const form = useForm({
    resolver: zodResolver(equipmentForm(format, unit)),
    defaultValues: {
      ...unit,
      chargeKg: asTyped(format, "mass", unit.chargeKg),
      nameplateSubcoolingK: asTyped(format, "temperatureDifference", unit.nameplateSubcoolingK),
    },
  });
  const { control } = form;
  const devices = METERING_DEVICES.map((value) => ({
    value,
    label: t(`meteringDevices.${value}`),
  }));

  return (
    <FormScreen
      title={title}
      form={form}
      onSave={(values) => directory.equipment.save({ id: unit.id, ...values })}
    >
      <Controller
        control={control}
        name="customerId"
        render={({ field, fieldState }) => (
          <CustomerPicker
            customerId={field.value}
            onChoose={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <TextEntry
        control={control}
        name="label"
        label={t("directory.label")}
        hint={t("directory.labelHint")}
      />
      <TextEntry control={control} name="type" label={t("directory.type")} />
      <TextEntry
        control={control}
        name="serial"
        label={t("directory.serial")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="refrigerant"
        render={({ field }) => (
          <Picker
            label={t("refrigerant.title")}
            choices={refrigerantChoices(format, recent)}
            chosen={field.value}
            onChoose={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <QuantityEntry
        control={control}
        name="chargeKg"
        quantity="mass"
        label={t("directory.charge")}
      />
      <Controller
        control={control}
        name="meteringDevice"
        render={({ field }) => (
          <Picker
            label={t("directory.meteringDevice")}
            choices={devices}
            chosen={field.value}
            onChoose={field.onChange}
            onClear={() => field.onChange(null)}
          />
        )}
      />
      <QuantityEntry
        control={control}
        name="nameplateSubcoolingK"
        quantity="temperatureDifference"
        label={t("directory.nameplateSubcooling")}
      />
    </FormScreen>
  );
}
