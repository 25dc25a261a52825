import { useState } from "react";

import { useTask } from "@/hooks/useTask";

import type { IconName } from "../base/Icon";
import { MenuRow } from "../base/MenuRow";
import type { Choice } from "../forms/ChoiceList";
import { ChoiceSheet } from "../sheets/ChoiceSheet";

interface Props<Value> {
  icon: IconName;
  title: string;
  choices: Choice<Value>[];
  chosen: Value;
  onChoose: (value: Value) => Promise<void>;
}

/** A row that shows its value, and opens a sheet to change it. */
export function ChoiceSetting<Value extends string | null>({
  icon,
  title,
  choices,
  chosen,
  onChoose,
}: Props<Value>) {
  const [isOpen, setOpen] = useState(false);
  const choose = useTask(onChoose);
  const current = choices.find(({ value }) => value === chosen);
  return (
    <>
      <MenuRow icon={icon} title={title} detail={current?.label} onPress={() => setOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title={title}
          choices={choices}
          chosen={chosen}
          onChoose={choose.run}
          onClosed={() => setOpen(false)}
        />
      )}
    </>
  );
}
