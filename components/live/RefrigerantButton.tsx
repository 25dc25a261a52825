import { useState } from "react";
import { useStore } from "zustand";

import { RADIUS, SPACE } from "@/constants/design";
import { useFormat } from "@/contexts/FormatContext";
import { themedStyles } from "@/contexts/PaletteContext";
import { useServices } from "@/contexts/ServicesContext";
import { Problem } from "@/domain/problem";
import { useTask } from "@/hooks/useTask";
import { spoken } from "@/services/wording/format";

import { refrigerantChoices } from "./refrigerantChoices";
import { AppText } from "../base/AppText";
import { Icon } from "../base/Icon";
import { Touchable } from "../base/Touchable";
import { ChoiceSheet } from "../sheets/ChoiceSheet";

export function RefrigerantButton() {
  const { conditions, settings, notices } = useServices();
  const format = useFormat();
  const styles = useThemed();
  const { refrigerant, isFixed } = useStore(conditions.store);
  const recent = useStore(settings.store, (state) => state.recentRefrigerants);
  const [isOpen, setOpen] = useState(false);
  const choose = useTask(conditions.chooseRefrigerant);
  const title = format.t("refrigerant.title");

  return (
    <>
      <Touchable
        aria-label={spoken(title, refrigerant)}
        onPress={() => (isFixed ? notices.report(new Problem("refrigerantFixed")) : setOpen(true))}
        style={styles.pill}
      >
        <AppText variant="strong" maxFontSizeMultiplier={1.3}>
          {refrigerant ?? title}
        </AppText>
        <Icon name={isFixed ? "lock-outline" : "chevron-down"} size={18} />
      </Touchable>
      {isOpen && (
        <ChoiceSheet
          title={title}
          choices={refrigerantChoices(format, recent)}
          chosen={refrigerant}
          onChoose={choose.run}
          onClosed={() => setOpen(false)}
        />
      )}
    </>
  );
}

const useThemed = themedStyles((palette) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.tiny,
    paddingLeft: SPACE.large,
    paddingRight: SPACE.medium,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.floating,
  },
}));
