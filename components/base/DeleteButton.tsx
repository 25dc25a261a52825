import { useNavigation } from "@react-navigation/native";

import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useTask } from "@/hooks/useTask";

import { ActionButton } from "./ActionButton";

interface Props {
  name: string;
  /** What goes with it, and what stays. */
  message: string;
  /** One way to delete, or two between which the user chooses. */
  ways: { label?: string; remove: () => Promise<void> }[];
}

/** Asks, naming what goes; deletes; and leaves the deleted record's screen. */
export function DeleteButton({ name, message, ways }: Props) {
  const { dialogs } = useServices().ports;
  const navigation = useNavigation();
  const { t } = useFormat();

  const deletion = useTask(async () => {
    const answer = await dialogs.ask({
      title: t("common.deleteTitle", { name }),
      message,
      choices: ways.map(({ label = t("common.delete") }, index) => ({
        answer: String(index),
        label,
        destructive: true,
      })),
      cancelLabel: t("common.cancel"),
    });
    if (answer === null) return;
    await ways[Number(answer)]?.remove();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <ActionButton
      look="destructive"
      icon="trash-can-outline"
      label={t("common.delete")}
      isBusy={deletion.isBusy}
      onPress={deletion.run}
    />
  );
}
