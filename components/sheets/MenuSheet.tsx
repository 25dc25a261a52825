import type { ComponentProps } from "react";

import { useSheet } from "@/hooks/useSheet";

import { FloatingSheet } from "./FloatingSheet";
import { MenuRow } from "../base/MenuRow";
import { RowGroup } from "../base/RowGroup";

interface Props {
  title: string;
  /** The chosen one acts once the sheet has gone. */
  entries: ComponentProps<typeof MenuRow>[];
  onClosed: () => void;
}

export function MenuSheet({ title, entries, onClosed }: Props) {
  const sheet = useSheet(onClosed);
  return (
    <FloatingSheet sheet={sheet} title={title} height={112 + 74 * entries.length}>
      <RowGroup>
        {entries.map((entry) => (
          <MenuRow key={entry.title} {...entry} onPress={() => sheet.close(entry.onPress)} />
        ))}
      </RowGroup>
    </FloatingSheet>
  );
}
