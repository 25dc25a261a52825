import { useNavigation } from "@react-navigation/native";
import { useStore } from "zustand";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import {
  IMPERIAL,
  METRIC,
  PRESSURE_UNIT_NAMES,
  UNIT_SYSTEMS,
  type UnitChoice,
  VACUUM_UNIT_NAMES,
} from "@/domain/units/units";

import { ChoiceSetting } from "./ChoiceSetting";
import { MenuRow } from "../base/MenuRow";
import { RowGroup } from "../base/RowGroup";

export function MeasurementSettings() {
  const { store, update } = useServices().settings;
  const { unitSystem, pressureUnit, vacuumUnit, altitudeMetres } = useStore(store);
  const navigation = useNavigation();
  const { t, valueWithUnit } = useFormat();

  /** Another system brings its usual pressure unit along. */
  async function chooseSystem(system: UnitChoice["system"]): Promise<void> {
    if (system === unitSystem) return;
    await update({
      unitSystem: system,
      pressureUnit: (system === "metric" ? METRIC : IMPERIAL).pressure,
    });
  }

  return (
    <RowGroup title={t("settings.measurement")}>
      <ChoiceSetting
        icon="ruler"
        title={t("settings.units")}
        choices={UNIT_SYSTEMS.map((value) => ({
          value,
          label: t(`settings.unitSystems.${value}`),
        }))}
        chosen={unitSystem}
        onChoose={chooseSystem}
      />
      <ChoiceSetting
        icon="gauge"
        title={t("settings.pressureUnit")}
        choices={PRESSURE_UNIT_NAMES.map((value) => ({ value, label: value }))}
        chosen={pressureUnit}
        onChoose={(pressureUnit) => update({ pressureUnit })}
      />
      <ChoiceSetting
        icon="gauge-empty"
        title={t("settings.vacuumUnit")}
        choices={VACUUM_UNIT_NAMES.map((value) => ({
          value,
          label: value === "microns" ? t("units.microns") : value,
        }))}
        chosen={vacuumUnit}
        onChoose={(vacuumUnit) => update({ vacuumUnit })}
      />
      <MenuRow
        icon="image-filter-hdr-outline"
        title={t("settings.altitude")}
        detail={valueWithUnit("altitude", altitudeMetres)}
        onPress={() => navigation.navigate("Altitude")}
      />
    </RowGroup>
  );
}
