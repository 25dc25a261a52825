import { useFormat } from "@/contexts/FormatContext";
import type { ProbeChoice } from "@/hooks/useProbeChoice";
import { dotted } from "@/services/wording/format";
import { seriesName, sourceText } from "@/services/wording/labels";

import { Picker } from "../forms/Picker";

/** Draws nothing unless there is a choice. */
export function ProbePicker({
  label,
  probe: { candidates, chosen, choose },
}: {
  label: string;
  probe: ProbeChoice;
}) {
  const format = useFormat();
  if (candidates.length < 2) return null;
  const choices = candidates.map(({ id, series }) => ({
    value: id,
    label: dotted(seriesName(format, series), sourceText(series)),
  }));
  return <Picker label={label} choices={choices} chosen={chosen?.id ?? null} onChoose={choose} />;
}
