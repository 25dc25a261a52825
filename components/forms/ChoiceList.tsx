import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useFormat } from "@/contexts/FormatContext";
import { MAX_NAME_LENGTH } from "@/domain/limits";
import { foldForSearch, matchesSearch } from "@/utils/search";

import { ChoiceRow } from "./ChoiceRow";
import { SearchBox } from "./SearchBox";
import { ActionButton } from "../base/ActionButton";
import { Aside } from "../base/Aside";

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Another spelling that finds it. */
  alias?: string;
}

export interface ChoiceListProps<Value> {
  choices: Choice<Value>[];
  chosen: Value | null;
  onChoose: (value: Value) => void;
  /** Lets the user add what they searched for and did not find. */
  onAdd?: (name: string) => void;
  pageSize?: number;
}

const MOST_CHOICES_WITHOUT_SEARCH = 6;
const CHOICES_PER_SHOW_MORE = 50;

export function ChoiceList<Value extends string | null>(props: ChoiceListProps<Value>) {
  const { choices, chosen, onChoose, onAdd, pageSize = MOST_CHOICES_WITHOUT_SEARCH } = props;
  const { t } = useFormat();
  const [search, setSearch] = useState("");
  const [shownCount, setShownCount] = useState(pageSize);

  const name = search.trim();
  const matches = name
    ? choices.filter(({ label, detail, alias }) =>
        matchesSearch([label, detail, alias].join(" "), name),
      )
    : choices;
  const isNew =
    name !== "" && !matches.some(({ label }) => foldForSearch(label) === foldForSearch(name));
  const isTooLong = name.length > MAX_NAME_LENGTH;

  function takeTyped(): void {
    const [match, rival] = matches;
    if (name === "" || rival) return;
    if (match) onChoose(match.value);
    else if (!isTooLong) onAdd?.(name);
  }

  return (
    <View style={styles.list}>
      {(onAdd || choices.length > MOST_CHOICES_WITHOUT_SEARCH) && (
        <SearchBox
          label={t(onAdd ? "common.searchOrAdd" : "common.search")}
          value={search}
          onChange={setSearch}
          onSubmit={takeTyped}
        />
      )}
      {matches.slice(0, shownCount).map(({ value, label, detail }) => (
        <ChoiceRow
          key={value}
          label={label}
          detail={detail}
          isChosen={value === chosen}
          onPress={() => onChoose(value)}
        />
      ))}
      {matches.length > shownCount && (
        <ActionButton
          look="outlined"
          label={t("common.showMore")}
          onPress={() => setShownCount(shownCount + CHOICES_PER_SHOW_MORE)}
        />
      )}
      {onAdd && isNew && !isTooLong && (
        <ActionButton
          look="outlined"
          icon="plus"
          label={t("common.addNamed", { name })}
          onPress={() => onAdd(name)}
        />
      )}
      {onAdd && isTooLong && <Aside>{t("forms.tooLong", { most: MAX_NAME_LENGTH })}</Aside>}
      {!onAdd && matches.length === 0 && <Aside>{t("common.noMatch", { search: name })}</Aside>}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 6 } });
