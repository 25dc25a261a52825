import { RADIUS, SPACE } from "@/constants/design";
import type { Ink } from "@/constants/palettes";
import { themedStyles } from "@/contexts/PaletteContext";
import type { LiveChannel } from "@/domain/live/calculations";
import { useTile } from "@/hooks/useTile";
import { sourceText } from "@/services/wording/labels";

import { PressureDial } from "./PressureDial";
import { AppText } from "../base/AppText";
import { Icon } from "../base/Icon";
import { Numeral } from "../base/Numeral";
import { Row } from "../base/Row";
import { surfaceStyle } from "../base/surfaceStyle";
import { Touchable } from "../base/Touchable";

const TREND_ICONS = {
  rising: "arrow-top-right",
  falling: "arrow-bottom-right",
  steady: "arrow-right",
} as const;

/** Solid red in alarm, hollow and grey once its reading has expired. */
export function ChannelTile({ channel, onPress }: { channel: LiveChannel; onPress: () => void }) {
  const { name, value, unit, trouble, trend, alarmWord, label, isExpired } = useTile(channel);
  const styles = useThemed();
  const { id, position, series } = channel;
  const quietInk: Ink = alarmWord ? "onDanger" : "quietText";
  const ink: Ink = alarmWord || isExpired ? quietInk : "text";

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isExpired && styles.expired, alarmWord !== null && styles.alarmed]}
    >
      <Row spread gap="tiny">
        <AppText variant="label" ink={quietInk}>
          {name}
        </AppText>
        {trend && (
          <Icon name={TREND_ICONS[trend]} size={18} ink={trend === "steady" ? quietInk : ink} />
        )}
      </Row>

      {position === "lowSide" || position === "highSide" ? (
        <PressureDial channelId={id} side={position} value={value} unit={unit} ink={ink} />
      ) : (
        <Numeral value={value} unit={unit} ink={ink} />
      )}

      {[alarmWord, trouble].filter(Boolean).map((words) => (
        <Row key={String(words)} gap="tiny">
          <Icon
            name={isExpired ? "link-variant-off" : "alert"}
            size={16}
            ink={ink === "text" ? "caution" : ink}
          />
          <AppText variant="label" ink={ink === "text" ? "caution" : ink}>
            {words}
          </AppText>
        </Row>
      ))}
      {position === null && (
        <AppText variant="small" ink={quietInk}>
          {sourceText(series)}
        </AppText>
      )}
    </Touchable>
  );
}

const useThemed = themedStyles((palette) => ({
  tile: {
    ...surfaceStyle(palette),
    flexGrow: 1,
    gap: 6,
    padding: SPACE.medium,
    borderRadius: RADIUS.tile,
  },
  expired: {
    backgroundColor: palette.page,
    borderColor: palette.fieldOutline,
    borderStyle: "dashed",
  },
  alarmed: { backgroundColor: palette.danger, borderColor: palette.danger },
}));
