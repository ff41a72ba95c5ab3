import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GROUPS } from '../../../core/schemas/basics.schema';
import { ICONS } from '../../constants/icons';
import { DARK, LIGHT, RADIUS } from '../../constants/theme';
import { useServices } from '../../context/services';

const ORBIT = 57;

const PLACES = GROUPS.map((group, index) => {
  const angle = (2 * Math.PI * index) / GROUPS.length;
  return {
    group,
    x: Math.round(ORBIT * Math.sin(angle)),
    y: Math.round(-ORBIT * Math.cos(angle)),
  };
});

type Props = { size: number; raised?: boolean };

/** The six groups round an equals sign. The plate is white in both themes. */
export function Plate({ size, raised }: Props): ReactNode {
  const { Svg, G, Path, Circle } = useServices().svg;
  return (
    <View aria-hidden style={[styles.plate, raised && styles.raised]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Circle r={90} fill={LIGHT.card} />
        {PLACES.map(({ group, x, y }) => (
          <G key={group} fill={LIGHT[group]} transform={`translate(${x} ${y})`}>
            <Circle r={22} fill={DARK[group]} opacity={0.32} />
            <Path d={ICONS[group]} transform="translate(-12 -12)" />
          </G>
        ))}
        <Path
          d="M-10 -4.5h20M-10 4.5h20"
          stroke={LIGHT.summary}
          strokeWidth={3.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    borderRadius: RADIUS.pill,
    backgroundColor: LIGHT.rule,
  },
  raised: { boxShadow: '0 14px 32px rgba(15, 23, 42, 0.25)' },
});
