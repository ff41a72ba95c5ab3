import {
  type ComponentType,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { I18nContext } from 'react-i18next';

import { hasAllTexts, loadAllTexts } from '../i18n/translator';

type Preloadable<Props> = ComponentType<Props> & {
  preload: () => Promise<void>;
};

/**
 * A component whose code and texts are fetched when it is first shown. React.lazy
 * would do, but Suspense holds its fallback for 300 ms however soon the code comes.
 */
export function onNeed<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  meanwhile: ReactNode = null,
  texts: 'first' | 'all' = 'all',
): Preloadable<Props> {
  let Loaded: ComponentType<Props> | undefined;

  async function preload(): Promise<void> {
    Loaded = (await load()).default;
  }

  function OnNeed(props: Props): ReactNode {
    const { i18n } = useContext(I18nContext);
    const [outcome, setOutcome] = useState<{ failure?: unknown } | null>(
      Loaded && (texts === 'first' || hasAllTexts(i18n)) ? {} : null,
    );
    useEffect(() => {
      if (outcome) return;
      Promise.all([preload(), texts === 'all' && loadAllTexts(i18n)]).then(
        () => setOutcome({}),
        (failure: unknown) => setOutcome({ failure }),
      );
    }, [i18n, outcome]);

    if (outcome?.failure) throw outcome.failure;
    return outcome && Loaded ? <Loaded {...props} /> : meanwhile;
  }

  return Object.assign(OnNeed, { preload });
}
