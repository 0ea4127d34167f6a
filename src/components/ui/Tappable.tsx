import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button that springs and dims under the finger. */
export function Tappable({ style, disabled, ...props }: Props): ReactElement {
  const pressed = useSharedValue(0);
  const feedback = useAnimatedStyle(() => ({
    opacity: disabled ? 0.35 : 1 - 0.2 * pressed.get(),
    transform: [{ scale: 1 - 0.03 * pressed.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => pressed.set(withSpring(1))}
      onPressOut={() => pressed.set(withSpring(0))}
      style={[style, feedback]}
    />
  );
}
