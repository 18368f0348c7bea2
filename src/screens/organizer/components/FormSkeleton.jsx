import { Column, Skeleton, SkeletonBlock } from '../../../components';
import { radii } from '../../../theme';

const FIELD_COUNT = 5;

export function FormSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="30%" height={14} />
          <SkeletonBlock height={50} radius={radii.control} />
        </Column>
      ))}
    </Skeleton>
  );
}
