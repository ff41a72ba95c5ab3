import { type ReactNode, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { useServices } from '../../context/services';
import { useTheme } from '../../context/theme';
import type { PageFile } from '../../types/reading.type';
import { Box } from '../Box';
import { Icon } from '../Icon';

type Props = { file: PageFile };

export function Thumbnail({ file }: Props): ReactNode {
  const { source } = useServices().reading;
  const backgroundColor = useTheme().actionSurface;
  const [small, setSmall] = useState<string | null>(null);
  const isPhoto = file.kind === 'image';
  useEffect(() => {
    if (isPhoto) source.thumbnail?.(file).then(setSmall);
  }, [file, isPhoto, source]);

  const uri = source.thumbnail ? small : file.uri;
  return (
    <Box
      aria-hidden
      align="center"
      justify="center"
      style={[styles.frame, { backgroundColor }]}
    >
      <Icon name={isPhoto ? 'photos' : 'pdf'} size={28} />
      {isPhoto && uri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { width: 78, height: 104, borderRadius: 8, overflow: 'hidden' },
});
