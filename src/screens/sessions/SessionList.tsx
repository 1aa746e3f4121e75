import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState, LongList } from '../../components/ui';
import { usePagedQuery, useQuery, useRuntime, useToday } from '../../hooks';
import { SPACE } from '../../theme';
import { useAppNavigation } from '../routes';
import { SessionRow } from './SessionRow';

export function SessionList({ header }: { header: ReactElement }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const sessions = usePagedQuery(useRuntime().database.sessions);
  const waiting = useQuery(database => new Set(database.reviews.waiting()), []);

  return (
    <LongList
      rows={sessions}
      renderRow={session => (
        <SessionRow
          session={session}
          today={today}
          waitsForReview={waiting.has(session.id)}
          onPress={() => navigation.navigate('Session', { id: session.id })}
        />
      )}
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
