import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface MeasuredProps extends Omit<ViewProps, 'children' | 'onLayout'> {
  height: number;
  children(width: number): ReactNode;
}

/** Holds a chart's place, and draws it once the layout has given it a width. */
export function Measured({ height, style, children, ...props }: MeasuredProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={[{ height }, style]}
      // A screen that another covers reports no width, and keeps the one it had.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      {...props}
    >
      {width > 0 && children(width)}
    </View>
  );
}
