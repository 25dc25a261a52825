import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";

export interface Confirmation {
  title: string;
  message: string;
  /** The word on the button that goes ahead. */
  action: string;
}

/** Asks before something that cannot be undone. */
export function useConfirm() {
  const { dialogs } = useServices().ports;
  const { t } = useFormat();

  return async ({ title, message, action }: Confirmation): Promise<boolean> => {
    const choices = [{ answer: "yes", label: action, destructive: true }];
    return (
      (await dialogs.ask({ title, message, choices, cancelLabel: t("common.cancel") })) !== null
    );
  };
}
