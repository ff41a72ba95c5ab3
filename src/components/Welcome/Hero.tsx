import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIGHT, SPACE } from '../../constants/theme';
import { useServices } from '../../context/services';
import { AppText } from '../AppText';
import { Box } from '../Box';

import { LanguageButton } from './LanguageButton';
import { Plate } from './Plate';

/** The field and the stripe along its edge, in a box of 100 by 100. */
const SHAPES = {
  above: { field: 'M0 0H100V96L0 81Z', stripe: 'M0 80L100 95V100L0 85Z' },
  beside: { field: 'M0 0H97L83 100H0Z', stripe: 'M96 0H100L86 100H82Z' },
};

type Props = {
  /** Beside the buttons, not above them. */
  beside: boolean;
};

export function Hero({ beside }: Props): ReactNode {
  const { Svg, Path } = useServices().svg;
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const { field, stripe } = SHAPES[beside ? 'beside' : 'above'];
  const plate = beside
    ? Math.min(width * 0.28, height * 0.45)
    : Math.min(width * 0.62, height * 0.27);

  return (
    <View style={[beside ? styles.beside : styles.above, { paddingTop: top }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Path d={stripe} fill={LIGHT.actionBorder} />
          <Path d={field} fill={LIGHT.brand} />
        </Svg>
      </View>
      <Box align={beside ? 'flex-start' : 'flex-end'} style={styles.corner}>
        <LanguageButton />
      </Box>
      <Box
        align="center"
        justify="center"
        gap="m"
        style={[styles.mark, beside && styles.markBeside]}
      >
        <AppText
          variant="display"
          level={1}
          allowFontScaling={false}
          style={styles.wordmark}
        >
          Denk
        </AppText>
        <Plate raised size={Math.round(plate)} />
      </Box>
    </View>
  );
}

const styles = StyleSheet.create({
  above: { flexGrow: 1 },
  beside: { flex: 1 },
  corner: { paddingTop: SPACE.s, paddingHorizontal: SPACE.m },
  mark: { flexGrow: 1, paddingBottom: SPACE.xl },
  markBeside: { paddingRight: '10%' },
  wordmark: { color: LIGHT.text, fontSize: 54, lineHeight: 68 },
});
