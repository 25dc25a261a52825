import { useNavigation } from "@react-navigation/native";

import type { Equipment } from "@/domain/records/directory";
import { dotted } from "@/services/wording/format";

import { RecordCard } from "../base/RecordCard";

export function EquipmentCard({ unit, owner }: { unit: Equipment; owner?: string }) {
  const navigation = useNavigation();
  return (
    <RecordCard
      icon="hvac"
      title={unit.label}
      lines={[owner, dotted(unit.type, unit.refrigerant)]}
      onPress={() => navigation.navigate("Equipment", { equipmentId: unit.id })}
    />
  );
}
