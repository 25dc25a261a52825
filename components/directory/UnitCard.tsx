import { useNavigation } from "@react-navigation/native";

import type { Equipment } from "@/domain/records/directory";
import { dotted } from "@/services/wording/format";

import { LinkCard } from "../base/LinkCard";

export function UnitCard({ unit, owner }: { unit: Equipment; owner?: string }) {
  const navigation = useNavigation();
  return (
    <LinkCard
      icon="hvac"
      title={unit.label}
      lines={[owner, dotted(unit.type, unit.refrigerant)]}
      onPress={() => navigation.navigate("Equipment", { equipmentId: unit.id })}
    />
  );
}
