import { useEffect, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LinkTile, type PointProps, Sheet } from '../../components/ui';
import { fileNameOf } from '../../domain/storage/folders';
import { formatBytes, formatDayAndClock } from '../../domain/text/format';
import { useLauncher } from '../../hooks';
import type { RescuedFile } from '../../services/storage/rescue';
import { SPACE } from '../../theme';
import { Failure } from '../backup/sheetParts';

function describe(file: RescuedFile): PointProps {
  const size = formatBytes(file.bytes);
  if (file.kind === 'database') {
    return {
      icon: 'database',
      title: 'The database',
      text: `${size} · an expert may be able to read part of it`,
    };
  }
  const time = formatDayAndClock(file.savedAt);
  return file.kind === 'audio'
    ? { icon: 'file-audio', title: 'A session’s audio', text: `${size} · saved ${time}` }
    : { icon: 'file-lines', title: fileNameOf(file.path), text: `${size} · saved ${time}` };
}

export function RescuedFilesSheet({ onClose }: { onClose(): void }) {
  const { rescue } = useLauncher();
  const [files, setFiles] = useState<RescuedFile[]>([]);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    rescue.list().then(setFiles, setError);
  }, [rescue]);

  function share(file: RescuedFile) {
    setError(null);
    rescue.share(file).catch(setError);
  }

  return (
    <Sheet
      title="Share the files"
      onClose={onClose}
      footer={error && <Failure title="That did not work" error={error} />}
    >
      <FlatList
        data={files}
        keyExtractor={({ path }) => path}
        renderItem={({ item }) => <LinkTile {...describe(item)} onPress={() => share(item)} />}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm, padding: SPACE.md } });
