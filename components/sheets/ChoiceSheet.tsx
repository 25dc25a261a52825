import { useSheet } from "@/hooks/useSheet";

import { FloatingSheet } from "./FloatingSheet";
import { type Choice, ChoiceList } from "../forms/ChoiceList";

interface Props<Value> {
  title: string;
  choices: Choice<Value>[];
  chosen: Value | null;
  onChoose: (value: Value) => void;
  onClosed: () => void;
}

export function ChoiceSheet<Value extends string | null>(props: Props<Value>) {
  const { title, choices, chosen, onChoose, onClosed } = props;
  const sheet = useSheet(onClosed);

  function choose(value: Value): void {
    onChoose(value);
    sheet.close();
  }

  return (
    <FloatingSheet sheet={sheet} title={title} height={104 + 62 * choices.length}>
      <ChoiceList choices={choices} chosen={chosen} onChoose={choose} pageSize={60} />
    </FloatingSheet>
  );
}
