import type { ComponentProps, ReactNode } from 'react';

import { useSharingCall } from '../../hooks/useSharingCall';
import { ConfirmCard } from '../ConfirmCard';
import { Notice } from '../Notice';

type Props = Omit<ComponentProps<typeof ConfirmCard>, 'busy' | 'onAgree'> & {
  call: () => Promise<unknown>;
};

/** Asks before a call to the server, and stays open to say so if it fails. */
export function ConfirmCall({ call, ...card }: Props): ReactNode {
  const { run, busy, failure } = useSharingCall();
  return (
    <ConfirmCard
      {...card}
      busy={busy}
      onAgree={() => run(() => call().then(card.onClose))}
    >
      {failure && <Notice urgent text={failure} />}
    </ConfirmCard>
  );
}
