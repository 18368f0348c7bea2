import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  Header,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../components';
import { useAllFeedback } from '../../hooks/useRatings';
import { matchesSearch } from '../../utils/text';
import { FeedbackList } from './components/FeedbackList';

const ORDERS = ['byTime', 'byRating'];

function compareRatings(first, second) {
  return (
    (second.averageStars ?? 0) - (first.averageStars ?? 0) ||
    second.ratingCount - first.ratingCount
  );
}

export function OrganizerRatingsScreen({ navigation }) {
  const { t } = useTranslation();
  const feedbackQuery = useAllFeedback();
  const [searchText, setSearchText] = useState('');
  const [order, setOrder] = useState('byTime');
  const emptyReason = searchText ? 'noMatch' : 'noProgramme';

  function selectItems(items) {
    const matches = items.filter(({ title, speakers }) =>
      matchesSearch(searchText, [title, ...speakers.map(({ name }) => name)]),
    );
    return order === 'byRating' ? matches.sort(compareRatings) : matches;
  }

  return (
    <Screen
      header={<Header title={t('live.feedback.ratings')} />}
      toolbar={
        <>
          <SearchField
            placeholder={t('live.feedback.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedControl
            options={ORDERS.map(value => ({
              value,
              label: t(`live.feedback.${value}`),
            }))}
            value={order}
            onChange={setOrder}
          />
        </>
      }
    >
      <FeedbackList
        key={order}
        feedbackQuery={feedbackQuery}
        selectItems={selectItems}
        onOpen={sessionId =>
          navigation.navigate('OrganizerSessionFeedback', { sessionId })
        }
        emptyState={
          <EmptyState
            icon="star-outline"
            title={t(`live.feedback.${emptyReason}Title`)}
            body={t(`live.feedback.${emptyReason}Body`)}
          />
        }
      />
    </Screen>
  );
}
