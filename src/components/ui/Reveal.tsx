import type { PropsWithChildren, ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

/** Fades a section in after those before it. Controls stay outside, so that none has to wait. */
export function Reveal({ order, children }: PropsWithChildren<{ order: number }>): ReactElement {
  return <Animated.View entering={FadeIn.delay(order * 80)}>{children}</Animated.View>;
}
