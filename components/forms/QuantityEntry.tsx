import type { FieldValues } from "react-hook-form";

import { useFormat } from "@/contexts/FormatContext";
import type { Quantity } from "@/domain/measurement/quantity";

import { NumberEntry } from "./NumberEntry";
import type { EntryProps } from "./TextEntry";

const SIGNED_QUANTITIES: Quantity[] = ["pressure", "temperature", "altitude"];

/** A number in the user's unit for that quantity. */
export function QuantityEntry<Typed extends FieldValues, Checked>({
  quantity,
  ...rest
}: EntryProps<Typed, Checked> & { quantity: Quantity }) {
  const unit = useFormat().symbol(quantity);
  return <NumberEntry unit={unit} isSigned={SIGNED_QUANTITIES.includes(quantity)} {...rest} />;
}
