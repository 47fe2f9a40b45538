import {selectFailedEntries} from '@core/sync';
import {Screen, ScrollContent, StatusView} from '@shared/components';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {UnsentEntryCard} from '../components/UnsentEntryCard';

export function UnsentScreen(): ReactNode {
  const {t} = useTranslation();
  const entries = useSelector(selectFailedEntries);
  return (
    <Screen title={t('board.unsent.title')}>
      {entries.length === 0 ? (
        <StatusView
          icon="check-all"
          title={t('board.unsent.emptyTitle')}
          message={t('board.unsent.emptyMessage')}
        />
      ) : (
        <ScrollContent>
          {entries.map(entry => (
            <UnsentEntryCard key={entry.id} entry={entry} />
          ))}
        </ScrollContent>
      )}
    </Screen>
  );
}
