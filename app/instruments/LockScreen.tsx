import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { ActionButton } from "@/components/base/ActionButton";
import { Banner } from "@/components/base/Banner";
import { NothingHere } from "@/components/base/NothingHere";
import { Field } from "@/components/forms/Field";
import { InputBox } from "@/components/forms/InputBox";
import { InstrumentNotice } from "@/components/instruments/InstrumentNotice";
import { DetailScreen } from "@/components/layout/DetailScreen";
import { SECOND_MS } from "@/constants/time";
import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useEverySecond } from "@/hooks/useEverySecond";
import { useInstrument } from "@/hooks/useInstrument";
import { useTask } from "@/hooks/useTask";
import { LOCK_CODE_DIGITS, LOCK_TRIES } from "@/services/instruments/lock";
import { instrumentName } from "@/services/wording/labels";

import type { ScreenProps } from "../navigation/routes";

export function LockScreen({ route }: ScreenProps<"Lock">) {
  const { instrumentId } = route.params;
  const { lock, settings } = useServices();
  const { instrument } = useInstrument(instrumentId);
  const format = useFormat();
  const { t } = format;
  const [code, setCode] = useState("");
  const failures = useStore(settings.store, (state) => state.lockFailCount);
  // Redraws the countdown.
  useEverySecond(Date.now);

  const seconds = Math.ceil(lock.blockLeftMs() / SECOND_MS);
  const action = instrument.locked ? "unlock" : "lock";
  const submit = useTask(() => {
    setCode("");
    return lock.submit(instrumentId, action, code);
  }, "inline");

  function errorText(): string | undefined {
    if (submit.problem === null) return undefined;
    if (submit.problem !== "wrongCode") return t(`problems.${submit.problem}`);
    if (failures === 0) return undefined;
    return `${t("problems.wrongCode")} ${t("lock.triesLeft", { count: LOCK_TRIES - failures })}`;
  }

  return (
    <DetailScreen
      title={t("lock.title")}
      subtitle={instrumentName(format, instrument)}
      footer={
        seconds === 0 && (
          <ActionButton label={t(`lock.${action}`)} isBusy={submit.isBusy} onPress={submit.run} />
        )
      }
    >
      <InstrumentNotice instrumentId={instrumentId} />
      <NothingHere
        icon={instrument.locked ? "lock-outline" : "lock-open-variant-outline"}
        title={t(instrument.locked ? "lock.locked" : "lock.unlocked")}
        text={t("lock.explanation")}
      />
      {seconds > 0 ? (
        <Banner
          tone="danger"
          icon="timer-sand"
          title={t("problems.lockBlocked")}
          detail={t("lock.tryAgainIn", { seconds })}
        />
      ) : (
        <Field label={t("lock.code")} hint={t("lock.notStored")} error={errorText()}>
          <InputBox
            aria-label={t("lock.code")}
            value={code}
            onChangeText={setCode}
            onSubmitEditing={() => submit.run()}
            maxLength={LOCK_CODE_DIGITS}
            keyboardType="number-pad"
            secureTextEntry
            autoComplete="off"
            importantForAutofill="no"
            style={styles.code}
          />
        </Field>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 70, fontSize: 32, letterSpacing: 16, textAlign: "center" },
});
