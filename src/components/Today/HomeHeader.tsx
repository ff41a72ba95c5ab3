import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../Button';
import { TitleBar } from '../TitleBar';

const OWN_SCREENS = [
  { name: 'History', icon: 'history' },
  { name: 'Share', icon: 'people' },
  { name: 'Settings', icon: 'settings' },
] as const;

const FOLLOWER_SCREENS = [
  { name: 'Code', icon: 'add' },
  { name: 'Settings', icon: 'settings' },
] as const;

type Props = { title: string; caption?: string; following?: boolean };

export const HomeHeader = memo(function HomeHeader({
  title,
  caption,
  following,
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <TitleBar isHome title={title} caption={caption}>
      {(following ? FOLLOWER_SCREENS : OWN_SCREENS).map(({ name, icon }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`today.open.${name}`)}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </TitleBar>
  );
});
