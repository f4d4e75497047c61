import { useState, type Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { YStack } from 'tamagui';

interface ScrollAreaProps extends ScrollViewProps {
  aboveFooter?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling part. A hairline marks an edge while content is cut off by it. */
export function ScrollArea({ aboveFooter, onScroll, ...props }: ScrollAreaProps) {
  const [scrolled, setScrolled] = useState(false);
  const [height, setHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const overflows = contentHeight > height + 1;

  return (
    <>
      <YStack height={1} backgroundColor={scrolled ? 'hairline' : 'transparent'} />
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        // Lets a keyboard scroll a page that holds no control.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        scrollEventThrottle={50}
        onScroll={(event) => {
          setScrolled(event.nativeEvent.contentOffset.y > 0);
          onScroll?.(event);
        }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, newHeight) => setContentHeight(newHeight)}
        {...props}
      />
      {aboveFooter && (
        <YStack height={1} backgroundColor={overflows ? 'hairline' : 'transparent'} />
      )}
    </>
  );
}
