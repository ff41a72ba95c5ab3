import { type ComponentType, type ReactNode, useEffect, useState } from 'react';

type Preloadable<Props> = ComponentType<Props> & {
  preload: () => Promise<void>;
};

/**
 * A component whose code is fetched when it is first shown. React.lazy would
 * do, but Suspense holds its fallback for 300 ms however soon the code comes.
 */
export function onNeed<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  meanwhile: ReactNode = null,
): Preloadable<Props> {
  let Loaded: ComponentType<Props> | undefined;

  async function preload(): Promise<void> {
    Loaded = (await load()).default;
  }

  function OnNeed(props: Props): ReactNode {
    const [outcome, setOutcome] = useState<{ failure?: unknown } | null>(
      Loaded ? {} : null,
    );
    useEffect(() => {
      if (outcome) return;
      preload().then(
        () => setOutcome({}),
        (failure: unknown) => setOutcome({ failure }),
      );
    }, [outcome]);

    if (outcome?.failure) throw outcome.failure;
    return Loaded ? <Loaded {...props} /> : meanwhile;
  }

  return Object.assign(OnNeed, { preload });
}
