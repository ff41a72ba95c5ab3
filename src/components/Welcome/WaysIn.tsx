import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectExpiredUser } from '../../store/session.slice';
import { Button } from '../Button';

const LABELS = {
  Register: 'account.register.title',
  SignIn: 'account.signIn.title',
  Code: 'common.followWithCode',
} as const;

export function WaysIn(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Someone whose sign-in has ended must not be led into a second account.
  const screens: (keyof typeof LABELS)[] = useAppSelector(selectExpiredUser)
    ? ['SignIn', 'Register', 'Code']
    : ['Register', 'SignIn', 'Code'];
  return screens.map((screen, place) => (
    <Button
      key={screen}
      kind={place === 0 ? 'primary' : 'secondary'}
      label={t(LABELS[screen])}
      onPress={() => navigation.navigate(screen)}
    />
  ));
}
