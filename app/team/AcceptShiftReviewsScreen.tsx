import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/team/PagedList';
import { Button } from '@/components/ui/Button';
import { CheckboxRow } from '@/components/ui/Choices';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAcceptReviews } from '@/hooks/useAcceptReviews';
import { useReviewText } from '@/hooks/useReviewText';
import { useShiftReviews } from '@/hooks/useTeamShifts';
import {
  getSelectionKey,
  MAX_ACCEPT_COUNT,
  type ShiftReviewSummary,
} from '@/lib/team/shiftReviews';

export function AcceptShiftReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useShiftReviews();
  const { errorMessage, accept } = useAcceptReviews();
  const [selectedKeys, setSelectedKeys] = useState<readonly string[]>([]);
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const selectedItems = items.filter((item) => selectedKeys.includes(getSelectionKey(item)));
  const count = selectedItems.length;

  function getDisabledReason(): string | null {
    if (count === 0) return t('team.accept.noneSelected');
    return count > MAX_ACCEPT_COUNT ? t('team.accept.tooMany', { count: MAX_ACCEPT_COUNT }) : null;
  }

  function setSelected(item: ShiftReviewSummary, isSelected: boolean): void {
    const key = getSelectionKey(item);
    setSelectedKeys((keys) =>
      isSelected ? [...keys, key] : keys.filter((other) => other !== key),
    );
  }

  return (
    <StackScreen
      title={t('team.accept.title')}
      isScrollable={false}
      footer={
        (errorMessage || items.length > 0) && (
          <>
            {errorMessage && <Notice tone="danger" message={errorMessage} />}
            {items.length > 0 && (
              <Button
                label={
                  count > 0 ? t('team.accept.actionCount', { count }) : t('team.accept.action')
                }
                disabledReason={getDisabledReason()}
                onPress={() => accept(selectedItems.map((item) => item.review))}
              />
            )}
          </>
        )
      }
    >
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon="check-circle"
            title={t('team.accept.emptyTitle')}
            message={t('team.accept.emptyMessage')}
          />
        }
        header={
          items.length > 0 && (
            <>
              <Text variant="supporting">{t('team.accept.hint')}</Text>
              <CheckboxRow
                title={t('team.accept.selectAll', { count: items.length })}
                isChecked={count === items.length}
                onChange={(isChecked) =>
                  setSelectedKeys(isChecked ? items.map(getSelectionKey) : [])
                }
              />
            </>
          )
        }
        renderItem={(item) => (
          <ReviewCheckbox
            item={item}
            isChecked={selectedItems.includes(item)}
            onChange={(isChecked) => setSelected(item, isChecked)}
          />
        )}
      />
    </StackScreen>
  );
}

interface ReviewCheckboxProps {
  item: ShiftReviewSummary;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

function ReviewCheckbox({ item, ...props }: ReviewCheckboxProps): ReactElement {
  return (
    <ListGroup>
      <CheckboxRow {...useReviewText(item)} {...props} />
    </ListGroup>
  );
}
