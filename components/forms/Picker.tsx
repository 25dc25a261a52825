import { useState } from "react";

import { useFormat } from "@/contexts/FormatContext";
import { themedStyles } from "@/contexts/PaletteContext";
import { spoken } from "@/services/wording/format";

import { ChoiceList, type ChoiceListProps } from "./ChoiceList";
import { ChoiceRow } from "./ChoiceRow";
import { Field, type FieldWords } from "./Field";
import { fieldBoxStyle } from "./fieldBoxStyle";
import { AppText } from "../base/AppText";
import { Icon } from "../base/Icon";
import { Touchable } from "../base/Touchable";

interface Props<Value> extends FieldWords, ChoiceListProps<Value> {
  /** For a field that may be left empty. */
  onClear?: () => void;
}

/** Its choices unfold in place, so that it also works inside a sheet without stacking another. */
export function Picker<Value extends string | null>(props: Props<Value>) {
  const { label, hint, error, choices, chosen, onChoose, onAdd, onClear } = props;
  const { t } = useFormat();
  const styles = useThemed();
  const [isOpen, setOpen] = useState(false);
  const chosenLabel = choices.find(({ value }) => value === chosen)?.label ?? t("common.choose");

  function thenFold<Argument>(action: (argument: Argument) => void) {
    return (argument: Argument) => {
      action(argument);
      setOpen(false);
    };
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        aria-label={spoken(label, chosenLabel)}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.box}
      >
        <AppText ink={chosen ? "text" : "quietText"}>{chosenLabel}</AppText>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} ink="quietText" />
      </Touchable>
      {isOpen && (
        <ChoiceList
          choices={choices}
          chosen={chosen}
          onChoose={thenFold(onChoose)}
          onAdd={onAdd && thenFold(onAdd)}
        />
      )}
      {isOpen && onClear && chosen !== null && (
        <ChoiceRow label={t("common.none")} isChosen={false} onPress={thenFold<void>(onClear)} />
      )}
    </Field>
  );
}

const useThemed = themedStyles((palette) => ({
  box: { ...fieldBoxStyle(palette), justifyContent: "space-between" },
}));
