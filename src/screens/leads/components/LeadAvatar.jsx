import { Avatar, IconTile } from '../../../components';
import { tones } from '../../../theme';

/** The person's avatar, or the sync state of an entry whose person is not known yet. */
export function LeadAvatar({ entry, size }) {
  if (!entry.isLocal) {
    return <Avatar person={entry} size={size} />;
  }
  return entry.rejectionCode ? (
    <IconTile isRound icon="alert" tone={tones.danger} size={size} />
  ) : (
    <IconTile isRound icon="time-outline" tone={tones.pending} size={size} />
  );
}
