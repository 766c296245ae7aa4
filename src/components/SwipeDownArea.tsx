import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

/** Has its own root, because an Android modal is outside the app's view tree. */
export function SwipeDownArea({ onSwipe, children }: PropsWithChildren<{ onSwipe: () => void }>) {
  return (
    <GestureHandlerRootView style={{ flex: 0 }}>
      <GestureDetector gesture={Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onSwipe)}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
