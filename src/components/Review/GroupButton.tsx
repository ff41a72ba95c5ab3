import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Group } from '../../../core/schemas/basics.schema';
import { RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touch } from '../Touch';
import { onNeed } from '../onNeed';

const GroupSheet = onNeed(() => import('./GroupSheet'));

type Props = {
  name: string;
  group: Group | null;
  tight: boolean;
  onChoose: (group: Group) => void;
};

export function GroupButton({
  name,
  group,
  tight,
  onChoose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { textScale } = useLayout();
  const [open, setOpen] = useState(false);
  const shown = t(group ? `common.group.${group}` : 'review.row.noGroup');
  return (
    <>
      <Touch
        aria-label={`${shown}. ${t('review.row.group', { name })}`}
        onPress={() => setOpen(true)}
        style={[
          styles.button,
          tight && styles.tight,
          {
            width: (tight ? 26 : 36) + 80 * textScale,
            backgroundColor: theme.input,
            borderColor: theme.inputBorder,
          },
        ]}
      >
        <AppText weight="bold" tone={group ?? 'muted'}>
          {shown}
        </AppText>
        <Icon name="down" tone="muted" size={18} />
      </Touch>
      {open && (
        <GroupSheet
          name={name}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZE.touch + 2,
    paddingLeft: SPACE.s,
    paddingRight: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  tight: { paddingLeft: SPACE.xs, paddingRight: 0 },
});
