import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Group } from '../../../core/schemas/basics.schema';
import { DARK } from '../../constants/theme';
import { useServices } from '../../context/services';
import { type PastDay, standingOf, standingsOf } from '../../export/visit';

const PITCH = 11;
const BAR = 8;
const HEIGHT = 34;
const FULL = 28;
const MARK = 3;

type Props = {
  group: Group;
  /** Oldest first. */
  days: PastDay[];
  /** The days that the spoken figures rest on, as the visit's do. */
  counted: PastDay[];
};

function block(slot: number, top: number, height: number, width = BAR): string {
  return `M${slot * PITCH + (BAR - width) / 2} ${top}h${width}v${height}h${-width}z`;
}

function bar(slot: number, share: number): string {
  return block(slot, HEIGHT - FULL * share, FULL * share);
}

/** A bar a day on the dark card. Height and shape carry the meaning; colour only names the group. */
export function GroupStrip({ group, days, counted }: Props): ReactNode {
  const { t } = useTranslation();
  const { Svg, Path } = useServices().svg;
  const slots = days.map(({ menu, recorded }, slot) => ({
    ...menu.totals[group],
    recorded,
    slot,
  }));
  const known = slots.filter(({ recorded }) => recorded);
  const over = known.filter(day => standingOf(day) === 'over');

  const tracks = known.map(({ slot }) => bar(slot, 1));
  const bars = known
    .filter(({ eaten }) => eaten > 0)
    .map(({ slot, eaten, allowed }) => bar(slot, Math.min(1, eaten / allowed)));
  const marks = [
    ...slots
      .filter(({ recorded }) => !recorded)
      .map(({ slot }) => block(slot, HEIGHT - MARK, MARK, MARK)),
    ...over.map(({ slot }) => block(slot, 0, MARK)),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={t('history.chart.row', {
        group: t(`common.group.${group}`),
        ...standingsOf(counted, group),
      })}
    >
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${(days.length - 1) * PITCH + BAR} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={tracks.join('')} fill={DARK.summaryBox} />
        <Path d={bars.join('')} fill={DARK[group]} />
        <Path d={marks.join('')} fill={DARK.onSummaryMuted} />
      </Svg>
    </View>
  );
}
