import { type ReactNode, useContext, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Blocked, useDayActions } from '../../context/dayActions';
import { RevealContext } from '../../context/reveal';
import { nameOfRows } from '../../helpers/foodLines.helper';
import { whyRefused } from '../../helpers/refusal.helper';
import { useLanguage } from '../../hooks/useLanguage';
import { Button } from '../Button';
import { Notice } from '../Notice';

type Props = {
  blocked: Blocked;
  /** Called before the notice goes, with the focus still in it. */
  onLeave: () => void;
};

/** Says why a tap did not count, right under what was tapped. */
export function LimitNotice({ blocked, onLeave }: Props): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const actions = useDayActions();
  const reveal = useContext(RevealContext);
  const frame = useRef<View>(null);
  const { at, refused } = blocked;
  const names = refused
    .filter(({ plate }) => plate.id !== at)
    .map(({ plate }) => nameOfRows(plate.records, language))
    .join(', ');
  const reasons = refused.map(({ refusal }) =>
    whyRefused(refusal, t, language),
  );
  const fruit = refused
    .find(({ refusal }) => refusal.reason === 'starred')
    ?.plate.records.find(record => record.group === 'fruit');

  return (
    <View ref={frame} onLayout={() => frame.current && reveal?.(frame.current)}>
      <Notice
        title={names && t('today.meal.notCounted', { names })}
        text={[...new Set(reasons)].join('\n')}
      >
        {fruit && (
          <Button
            pill
            kind="warning"
            label={t('today.row.otherFruit')}
            onPress={() => {
              onLeave();
              actions?.swap(fruit);
            }}
          />
        )}
      </Notice>
    </View>
  );
}
