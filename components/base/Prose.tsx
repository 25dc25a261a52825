import { AppText } from "./AppText";
import { GroupHeading } from "./GroupHeading";
import { Surface } from "./Surface";

/** Notes or remarks. An empty text draws nothing. */
export function Prose({ title, text }: { title: string; text: string }) {
  if (text === "") return null;
  return (
    <>
      <GroupHeading>{title}</GroupHeading>
      <Surface>
        <AppText selectable>{text}</AppText>
      </Surface>
    </>
  );
}
