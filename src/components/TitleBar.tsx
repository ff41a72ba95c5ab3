import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../context/theme';
import { useLayout } from '../hooks/useLayout';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Box } from './Box';

/** A header's line, with the rule under it. */
export function HeaderRow({ children }: PropsWithChildren): ReactNode {
  return (
    <Box
      horizontal
      wraps
      gap="s"
      style={[styles.bar, { borderColor: useTheme().rule }]}
    >
      {children}
    </Box>
  );
}

type Props = {
  title: string;
  /** A small line over the title. */
  caption?: string;
  /** A home screen has nowhere to go back to. */
  isHome?: boolean;
  /** Buttons at the end. */
  children?: ReactNode;
};

export function TitleBar({
  title,
  caption,
  isHome,
  children,
}: Props): ReactNode {
  const { isCramped, textScale } = useLayout();
  const titleRoom = Math.min(title.length * 10, 110) * Math.min(textScale, 2);
  return (
    <HeaderRow>
      {!isHome && <BackButton />}
      {/* The buttons move to a line of their own before they squeeze the title. */}
      <Box fills style={{ minWidth: titleRoom }}>
        {caption ? (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        ) : null}
        <AppText
          variant={isCramped ? 'body' : caption || isHome ? 'heading' : 'title'}
          weight="bold"
          level={1}
        >
          {title}
        </AppText>
      </Box>
      {children ? (
        <Box horizontal gap="xs">
          {children}
        </Box>
      ) : null}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: 12, borderBottomWidth: 2 },
});
