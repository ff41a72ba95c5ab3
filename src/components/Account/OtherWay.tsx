import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../AppText';
import { Box } from '../Box';
import { Button } from '../Button';

type Props = {
  question: string;
  action: string;
  screen: 'SignIn' | 'Register';
};

/** Leads from Sign in to Register, or back. */
export function OtherWay({ question, action, screen }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Box horizontal wraps justify="center">
      <AppText tone="muted" centered>
        {question}
      </AppText>
      <Button
        kind="plain"
        label={action}
        onPress={() => navigation.replace(screen)}
      />
    </Box>
  );
}
