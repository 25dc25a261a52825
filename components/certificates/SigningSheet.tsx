import { useRef, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";

import { RADIUS } from "@/constants/design";
import { LIGHT } from "@/constants/palettes";
import { TIMEOUTS_MS } from "@/constants/timeouts";
import { useFormat } from "@/contexts/FormatContext";
import { themedStyles } from "@/contexts/PaletteContext";
import { Problem } from "@/domain/problem";
import { type InkLine, inkPath, isSigned } from "@/domain/records/signature";
import { useSheet } from "@/hooks/useSheet";
import { useTask } from "@/hooks/useTask";
import { withDeadline } from "@/utils/deadline";

import { ActionButton } from "../base/ActionButton";
import { Aside } from "../base/Aside";
import { ButtonRow } from "../base/ButtonRow";
import { ErrorText } from "../forms/ErrorText";
import { FloatingSheet } from "../sheets/FloatingSheet";

interface Props {
  /** If it fails, the sheet stays open with the signature in it, for another try. */
  onSigned: (pngBase64: string) => Promise<void>;
  onClosed: () => void;
}

/** The capture may return nothing, or never call back. */
async function capturePng(canvas: Svg | null): Promise<string> {
  const failure = () => new Problem("signatureCaptureFailed");
  const capture = new Promise<string | undefined>((resolve) => canvas?.toDataURL(resolve));
  const png = await withDeadline(capture, TIMEOUTS_MS.signatureCapture, failure);
  if (!png) throw failure();
  // iOS breaks its base64 into lines.
  return png.replace(/\s/g, "");
}

export function SigningSheet({ onSigned, onClosed }: Props) {
  const { t } = useFormat();
  const styles = useThemed();
  const sheet = useSheet(onClosed);
  const canvas = useRef<Svg>(null);
  const [lines, setLines] = useState<InkLine[]>([]);

  const [pen] = useState(() =>
    Gesture.Pan()
      .runOnJS(true)
      .withTestId("signature")
      .minDistance(0)
      .maxPointers(1)
      .onBegin(({ x, y }) => setLines((before) => [...before, [{ x, y }]]))
      .onUpdate(({ x, y }) =>
        setLines((before) => [...before.slice(0, -1), [...(before.at(-1) ?? []), { x, y }]]),
      ),
  );

  const issue = useTask(async () => {
    if (!isSigned(lines)) throw new Problem("signatureEmpty");
    await onSigned(await capturePng(canvas.current));
    sheet.close();
  }, "inline");

  const footer = (
    <ButtonRow>
      <ActionButton look="outlined" label={t("common.clear")} onPress={() => setLines([])} />
      <ActionButton
        icon="check"
        label={t("certificates.issue")}
        isBusy={issue.isBusy}
        onPress={issue.run}
      />
    </ButtonRow>
  );
  const problem = issue.problem === "signatureEmpty" && isSigned(lines) ? null : issue.problem;

  return (
    <FloatingSheet
      sheet={sheet}
      title={t("certificates.signature")}
      height={440}
      scrolls={false}
      footer={footer}
    >
      <GestureDetector gesture={pen}>
        <View accessible aria-label={t("certificates.signHere")} style={styles.pad}>
          <Svg ref={canvas} width="100%" height="100%">
            <Path
              d={lines.map(inkPath).join("")}
              fill="none"
              stroke={LIGHT.text}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      </GestureDetector>
      {problem ? (
        <ErrorText>{t(`problems.${problem}`)}</ErrorText>
      ) : (
        <Aside>{t("certificates.signHere")}</Aside>
      )}
    </FloatingSheet>
  );
}

const useThemed = themedStyles((palette) => ({
  // Dark on white in either theme, as it will be on paper.
  pad: {
    flex: 1,
    overflow: "hidden",
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: palette.fieldOutline,
    backgroundColor: LIGHT.card,
  },
}));
