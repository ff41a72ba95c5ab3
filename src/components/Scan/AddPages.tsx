import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../core/limits';
import { useServices } from '../../context/services';
import { useLayout } from '../../hooks/useLayout';
import type { Pages } from '../../hooks/usePages';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { RowCard } from '../RowCard';

const PICKERS = ['camera', 'photos', 'pdf'] as const;

type Props = { pages: Pages };

export function AddPages({
  pages: { files, failedPicker, pick },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const takesDrops = useServices().reading.source.onDrop !== undefined;
  return (
    <Box gap="s">
      {failedPicker && (
        <Notice urgent text={t(`scan.unopened.${failedPicker}`)} />
      )}
      {files.length === 0 ? (
        PICKERS.map(picker => (
          <RowCard
            key={picker}
            icon={picker}
            title={t(`importing.${picker}.title`)}
            text={t(`importing.${picker}.text`, { pages: LIMITS.pages })}
            onPress={() => pick(picker)}
          />
        ))
      ) : (
        <Box horizontal wraps gap="s">
          {PICKERS.map(picker => (
            <Button
              key={picker}
              pill
              kind="outline"
              icon={picker}
              label={t(`scan.add.${picker}`)}
              onPress={() => pick(picker)}
            />
          ))}
        </Box>
      )}
      {takesDrops && isWide && <AppText tone="muted">{t('scan.drop')}</AppText>}
    </Box>
  );
}
