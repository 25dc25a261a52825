import { useFormat } from "@/contexts/FormatContext";

import { InputBox } from "./InputBox";
import { DiscButton } from "../base/DiscButton";
import { Icon } from "../base/Icon";

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
}

const MAX_SEARCH_LENGTH = 200;

export function SearchBox({ label, value, onChange, onSubmit }: Props) {
  const { t } = useFormat();
  const clear = (
    <DiscButton isBare icon="close" label={t("common.clear")} onPress={() => onChange("")} />
  );
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      returnKeyType={onSubmit ? "done" : "search"}
      onSubmitEditing={onSubmit}
      before={<Icon name="magnify" ink="quietText" />}
      after={value !== "" && clear}
    />
  );
}
