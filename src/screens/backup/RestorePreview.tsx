import { Facts, NoticeCard, Point } from '../../components/ui';
import { holdsNothing, type RecordCounts } from '../../domain/backup/manifest';
import { countOf, formatBytes, formatDateAndClock, formatRange } from '../../domain/text/format';
import type { InspectedBackup } from '../../services/backup/unpack';
import { CountFigures } from './sheetParts';

function lossOf(present: RecordCounts | null) {
  if (!present) {
    return 'The records, audio and exports here are deleted for good. Share the files first if you may need them.';
  }
  if (holdsNothing(present)) {
    return 'There are no sessions, incidents or exports here. The profile, case and settings become the backup’s.';
  }
  const { sessions, incidents, exports } = present;
  return `The ${countOf(sessions, 'session')}, ${countOf(incidents, 'incident')} and ${countOf(exports, 'export')} here are deleted for good, with all audio and your profile, case, drafts and settings.`;
}

interface Props {
  backup: InspectedBackup;
  present: RecordCounts | null;
}

/** What a backup holds, and what it will replace. */
export function RestorePreview({ backup, present }: Props) {
  const { createdAt, counts } = backup;
  const { firstDay: from, lastDay: to } = counts;
  return (
    <>
      <CountFigures counts={counts} />
      <Facts
        facts={{
          'Backed up': formatDateAndClock(createdAt),
          Diary: !!from && !!to && formatRange({ from, to }),
          Phone: backup.phoneModel,
          Size: formatBytes(backup.bytes),
        }}
      />
      <NoticeCard
        edge={present && holdsNothing(present) ? 'accent' : 'over'}
        title="It replaces what is on this phone"
        body={lossOf(present)}
      />
      {!backup.isSameModel && (
        <Point
          icon="sliders"
          title="The calibration is not restored"
          text="Another phone’s offset would not fit this microphone. Stored levels stay as they are."
        />
      )}
    </>
  );
}
