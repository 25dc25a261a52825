import { useStore } from "zustand";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { findRefrigerant } from "@/domain/refrigerants/refrigerant";
import { useTask } from "@/hooks/useTask";

import { Banner } from "../base/Banner";

interface Props {
  source: "manifold" | "equipment";
  /** The refrigerant that it names, however spelt. */
  named: string | null | undefined;
}

/** Says so when the calculations use another refrigerant, and offers the switch. */
export function RefrigerantMismatch({ source, named }: Props) {
  const { conditions } = useServices();
  const { t } = useFormat();
  const { refrigerant, isFixed } = useStore(conditions.store);
  const choose = useTask(conditions.chooseRefrigerant);
  if (!named) return null;

  const other = findRefrigerant(named);
  if (other === refrigerant || (isFixed && refrigerant === null)) return null;
  return (
    <Banner
      tone="caution"
      icon="swap-horizontal"
      title={t(`refrigerant.namedBy.${source}`, { name: other ?? named })}
      detail={refrigerant ? t("refrigerant.inUse", { name: refrigerant }) : undefined}
      action={
        other &&
        !isFixed && {
          label: t("refrigerant.switchTo", { name: other }),
          onPress: () => choose.run(other),
        }
      }
    />
  );
}
