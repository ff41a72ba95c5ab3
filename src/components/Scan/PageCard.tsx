import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMessages } from '../../context/messages';
import { useTheme } from '../../context/theme';
import type { Pages } from '../../hooks/usePages';
import type { PageFile } from '../../types/reading.type';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { IconButton } from '../Button';
import { Icon } from '../Icon';

import { Thumbnail } from './Thumbnail';

type Props = {
  file: PageFile;
  pages: Pages;
  hasProblem: boolean;
  locked: boolean;
};

export function PageCard({
  file,
  pages,
  hasProblem,
  locked,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { announce } = useMessages();
  const theme = useTheme();
  const position = pages.files.indexOf(file) + 1;
  const page = t(`scan.name.${file.kind}`, { position });

  function move(by: -1 | 1): void {
    pages.move(file, by);
    announce(t('scan.moved', { position: position + by }));
  }

  function remove(): void {
    pages.remove([file]);
    announce(t('scan.removed', { page }));
  }

  return (
    <Box
      card
      horizontal
      gap="m"
      padding="s"
      role="listitem"
      style={hasProblem && { borderColor: theme.warningBorder }}
    >
      <Thumbnail file={file} />
      <Box fills gap="xs">
        <Box>
          <Box horizontal wraps gap="xs">
            {hasProblem && <Icon name="warning" tone="warning" size={18} />}
            <AppText weight="bold">{page}</AppText>
          </Box>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {file.name}
          </AppText>
        </Box>
        {!locked && (
          <Box horizontal gap="xs">
            {pages.files.length > 1 && (
              <>
                <IconButton
                  icon="up"
                  label={t('scan.up', { page })}
                  disabled={position === 1}
                  onPress={() => move(-1)}
                />
                <IconButton
                  icon="down"
                  label={t('scan.down', { page })}
                  disabled={position === pages.files.length}
                  onPress={() => move(1)}
                />
              </>
            )}
            <Box fills />
            <IconButton
              icon="delete"
              label={t('scan.remove', { page })}
              onPress={remove}
            />
          </Box>
        )}
      </Box>
    </Box>
  );
}
