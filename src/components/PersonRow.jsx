import { joinDetails } from '../utils/text';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

/**
 * Avatar, name and `subtitle`, which defaults to the job title and company.
 * `avatar` replaces the person's own, and `children` go below the subtitle.
 */
export function PersonRow({
  person,
  subtitle = joinDetails(person.title, person.company),
  avatarSize,
  avatar = <Avatar person={person} size={avatarSize} />,
  nameVariant = 'cardTitle',
  numberOfLines = 2,
  trailing,
  children,
}) {
  return (
    <Row gap="md">
      {avatar}
      <Column fills>
        <AppText variant={nameVariant} numberOfLines={numberOfLines}>
          {person.name}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

/** A `PersonRow` in a card. With `onPress`, `trailing` defaults to a chevron. */
export function PersonCard({ onPress, ...rowProps }) {
  return (
    <Card onPress={onPress}>
      <PersonRow
        trailing={onPress && <Icon name="chevron-forward" size={18} />}
        {...rowProps}
      />
    </Card>
  );
}
