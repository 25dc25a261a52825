import { useFormat } from "@/contexts/FormatContext";
import { stopwatch } from "@/services/wording/dates";

import { AppText } from "../base/AppText";
import type { Figure } from "../base/figure";
import { Meter } from "../base/Meter";
import { Row } from "../base/Row";
import { Spotlight } from "../base/Spotlight";
import { SpotlightFigure } from "../base/SpotlightFigure";

interface Props extends Figure {
  /** What has to happen now. */
  goal: string;
  holdSeconds: number;
  secondsLeft: number | null;
}

export function HoldSpotlight({ goal, holdSeconds, secondsLeft, ...figure }: Props) {
  const { t } = useFormat();
  return (
    <Spotlight>
      <Row>
        <SpotlightFigure {...figure} />
      </Row>
      {secondsLeft !== null && (
        <Meter
          ink="onAccent"
          label={t("checks.steps.hold")}
          fraction={1 - secondsLeft / holdSeconds}
        />
      )}
      <Row spread wrap>
        <AppText variant="strong" ink="onAccent">
          {goal}
        </AppText>
        {secondsLeft !== null && (
          <AppText variant="strong" ink="onAccent">
            {t("recording.timeLeft", { time: stopwatch(secondsLeft) })}
          </AppText>
        )}
      </Row>
    </Spotlight>
  );
}
