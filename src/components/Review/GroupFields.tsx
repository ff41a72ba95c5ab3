import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Group, GROUPS } from '../../../core/schemas/basics.schema';
import { GroupsFormSchema } from '../../../core/schemas/draft.schema';
import { FONT, SIZE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../AppText';
import { Box } from '../Box';

import { DraftField } from './DraftField';
import { FieldError } from './FieldError';
import { useDraftForm } from './useDraftForm';

const ROOM_FOR_SIX = 385;

type Props = {
  /** Read out after each group's name. */
  label: string;
  values: Record<Group, string>;
  placeholders?: Record<Group, string>;
  onChange: (group: Group, text: string) => void;
};

/** A number for each of the six groups. */
export function GroupFields({
  label,
  values,
  placeholders,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { room, isCramped } = useLayout();
  const { control, formState } = useDraftForm(GroupsFormSchema, values);
  const flexBasis = room >= ROOM_FOR_SIX ? 'auto' : isCramped ? '45%' : '30%';
  return (
    <>
      <Box horizontal wraps gap="xs" align="flex-end">
        {GROUPS.map(group => (
          <Box key={group} style={[styles.cell, { flexBasis }]}>
            <AppText
              aria-hidden
              variant="caption"
              weight="bold"
              tone={group}
              centered
            >
              {t(`common.group.${group}`)}
            </AppText>
            <DraftField
              control={control}
              name={group}
              label={`${t(`common.group.${group}`)}: ${label}`}
              inputMode="decimal"
              selectTextOnFocus
              placeholder={placeholders?.[group] ?? '–'}
              onChange={text => onChange(group, text)}
              style={styles.number}
            />
          </Box>
        ))}
      </Box>
      {GROUPS.some(group => formState.errors[group]) && (
        <FieldError kind="limit" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, gap: 2 },
  number: {
    width: SIZE.touch,
    paddingHorizontal: 0,
    textAlign: 'center',
    fontFamily: FONT.bold,
  },
});
