import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRAIN_SIZE, type BrainShape } from '@/design/brain';
import { brainPaints } from '@/design/tokens';

interface Props {
  shapes: readonly BrainShape[];
  color: string;
}

/** Fills its parent. */
export const BrainDrawing = memo(function BrainDrawing({ shapes, color }: Props): ReactElement {
  const paints = brainPaints(color);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${BRAIN_SIZE.width} ${BRAIN_SIZE.height}`}>
      {shapes.map(({ path, paint, opacity, strokeWidth }, index) => (
        <Path
          key={index}
          d={path}
          opacity={opacity}
          fill={strokeWidth ? 'none' : paints[paint]}
          stroke={strokeWidth ? paints[paint] : 'none'}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
});
