import { View, type ViewProps } from "react-native";

import { SPACE } from "@/constants/design";

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = "small", spread, wrap, style, ...rest }: Props) {
  return (
    <View
      style={[
        { flexDirection: "row", alignItems: "center", gap: SPACE[gap] },
        spread && { justifyContent: "space-between" },
        wrap && { flexWrap: "wrap" },
        style,
      ]}
      {...rest}
    />
  );
}
