import type { ReactNode } from 'react';

import type { IconName } from '../../constants/icons';
import { RowCard } from '../RowCard';
import { Sheet } from '../Sheet';

type Action = {
  icon: IconName;
  title: string;
  text?: string;
  destructive?: boolean;
  run: () => void;
};

type Props = {
  title: string;
  /** False stands for one that does not apply. */
  actions: (Action | false)[];
  onClose: () => void;
};

export function ActionSheet({ title, actions, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {actions
        .filter(action => action !== false)
        .map(({ run, ...card }, index) => (
          <RowCard
            key={index}
            {...card}
            onPress={() => {
              onClose();
              run();
            }}
          />
        ))}
    </Sheet>
  );
}
