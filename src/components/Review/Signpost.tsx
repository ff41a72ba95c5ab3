import { dequal } from 'dequal/lite';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { useTheme } from '../../context/theme';
import { useLayout } from '../../hooks/useLayout';
import type { Place } from '../../store/draft/problems';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Icon } from '../Icon';
import { Touch } from '../Touch';

import { useEditor } from './editor';

type Props = { text: string; place: Place };

/** An amber line that says what needs a look, and leads there. */
export const Signpost = memo(function Signpost({
  text,
  place,
}: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const { isCramped } = useLayout();
  const { goTo } = useEditor();
  return (
    <Touch
      onPress={() => goTo(place)}
      style={[
        styles.sign,
        {
          backgroundColor: theme.warningSurface,
          borderColor: theme.warningBorder,
        },
      ]}
    >
      {!isCramped && <Icon name="warning" tone="warning" size={20} />}
      <Box fills>
        <AppText variant="caption" weight="bold" tone="warning">
          {text}
        </AppText>
      </Box>
      {isCramped ? (
        <Icon name="forward" tone="warning" />
      ) : (
        <AppText
          variant="caption"
          weight="bold"
          tone="warning"
          style={styles.link}
        >
          {t('review.goToIt')}
        </AppText>
      )}
    </Touch>
  );
}, dequal);

const styles = StyleSheet.create({
  sign: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  link: { textDecorationLine: 'underline' },
});
