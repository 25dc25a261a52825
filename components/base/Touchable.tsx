import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { TOUCH_SIZE } from "@/constants/design";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: large enough for a glove, and dimmed while pressed. */
export function Touchable({ onPress, style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, opacity: pressed ? 0.7 : 1 },
        style,
      ]}
      {...rest}
    />
  );
}
