import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/ui';
import { usePagedQuery, useQuery, useToday } from '../../hooks';
import { SPACE } from '../../theme';
import { useAppNavigation } from '../routes';
import { SessionRow } from './SessionRow';

export function SessionList({ header }: { header: ReactElement }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const [sessions, loadMore] = usePagedQuery(
    (database, limit) => database.sessions.newest(limit),
    [],
  );
  const waiting = useQuery(database => new Set(database.reviews.waiting()), []);

  return (
    <FlatList
      data={sessions}
      renderItem={({ item }) => (
        <SessionRow
          session={item}
          today={today}
          waitsForReview={waiting.has(item.id)}
          onPress={() => navigation.navigate('Session', { id: item.id })}
        />
      )}
      onEndReached={loadMore}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          icon="bed"
          title="No sessions yet"
          help="Each night that you monitor is kept here, with its graph and audio."
          action={{
            label: 'Go to Meter',
            onPress: () => navigation.navigate('Tabs', { screen: 'Meter' }),
          }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md },
  header: { gap: SPACE.md, marginBottom: SPACE.xs },
});
