import type { FriendRequest } from '@buddy/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { loadMore } from '@/components/ui/ListFooter';
import { Section } from '@/components/ui/Section';

const AT_FIRST = 3;
const MORE = 10;

interface Props {
  title: string;
  query: UseInfiniteQueryResult<FriendRequest[]>;
  children: (shown: FriendRequest[]) => ReactNode;
}

/** Shows the newest few, so that many requests do not push the chats out of reach. */
export function RequestSection({ title, query, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [count, setCount] = useState(AT_FIRST);
  const requests = query.data ?? [];
  if (requests.length === 0) return null;

  function showMore(): void {
    setCount(count + MORE);
    if (count + MORE > requests.length) void loadMore(query);
  }

  return (
    <Section title={title}>
      {children(requests.slice(0, count))}
      {(requests.length > count || query.hasNextPage) && (
        <Button
          compact
          kind="plain"
          label={t('chat.requests.more')}
          busy={query.isFetchingNextPage}
          onPress={showMore}
        />
      )}
    </Section>
  );
}
