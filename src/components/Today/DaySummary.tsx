import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Menu } from '../../../core/rules/menu';
import { GROUPS, type PortionSize } from '../../../core/schemas/basics.schema';
import { RADIUS } from '../../constants/theme';
import { OnDark, useTheme } from '../../context/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';

import { GroupBox } from './GroupBox';

/** The card's width beside the meals. */
export const SUMMARY_WIDTH = 400;

const ROOM_FOR_ICON = 127;

/** As many boxes in a row as leave "Vegetable" whole. */
function boxesAcross(room: number): number {
  if (room >= 340) return 3;
  return room >= 240 ? 2 : 1;
}

type Props = { totals: Menu['totals']; size: PortionSize; recorded: boolean };

const Heading = memo(function Heading({
  size,
}: Pick<Props, 'size'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Box horizontal wraps gap="xs" justify="space-between">
      <AppText variant="heading" tone="onSummary" level={2}>
        {t('today.summary.title')}
      </AppText>
      <Button
        pill
        kind="onSummary"
        label={t('today.tables')}
        onPress={() => navigation.navigate('Tables', { size })}
      />
    </Box>
  );
});

export function DaySummary({ totals, size, recorded }: Props): ReactNode {
  const { isWide, room, textScale } = useLayout();
  const width = isWide ? SUMMARY_WIDTH / textScale : room;
  const across = boxesAcross(width);
  const lines = Array.from({ length: GROUPS.length / across }, (_, line) =>
    GROUPS.slice(line * across, (line + 1) * across),
  );
  return (
    <Box style={[styles.card, { backgroundColor: useTheme().summary }]}>
      <OnDark>
        <Heading size={size} />
        {lines.map(groups => (
          <Box key={groups[0]} horizontal align="stretch" style={styles.line}>
            {groups.map(group => (
              <GroupBox
                key={group}
                group={group}
                recorded={recorded}
                pictured={width / across >= ROOM_FOR_ICON}
                {...totals[group]}
              />
            ))}
          </Box>
        ))}
      </OnDark>
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, padding: 12, borderRadius: RADIUS.panel },
  line: { gap: 8 },
});
