import { Card, Skeleton, SkeletonBlock } from '../../../components';
import { MIN_TOUCH_SIZE, radii } from '../../../theme';

const OPTION_COUNT = 3;

export function PollSkeleton() {
  return (
    <Skeleton>
      <Card gap="md">
        <SkeletonBlock width={72} height={22} />
        <SkeletonBlock width="80%" height={16} />
        {Array.from({ length: OPTION_COUNT }, (_item, index) => (
          <SkeletonBlock
            key={index}
            height={MIN_TOUCH_SIZE}
            radius={radii.control}
          />
        ))}
      </Card>
    </Skeleton>
  );
}
