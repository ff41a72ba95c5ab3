import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../components/Notice';
import { Page } from '../components/Page';
import { RuleCard } from '../components/Tables/RuleCard';

const TOPICS = [
  { topic: 'exchange', icon: 'swap' },
  { topic: 'stars', icon: 'fruit' },
  { topic: 'measures', icon: 'scale' },
  { topic: 'free', icon: 'vegetable' },
  { topic: 'habits', icon: 'meal' },
  { topic: 'sources', icon: 'book' },
] as const;

export default function RulesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('tables.rules.title')}>
      <Notice
        text={`${t('common.disclaimer')}\n\n${t('tables.rules.unreviewed')}`}
      />
      {TOPICS.map(({ topic, icon }) => (
        <RuleCard
          key={topic}
          icon={icon}
          title={t(`tables.rules.${topic}.title`)}
          points={t(`tables.rules.${topic}.points`, { returnObjects: true })}
        />
      ))}
    </Page>
  );
}
