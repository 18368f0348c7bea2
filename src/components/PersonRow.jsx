import { joinDetails } from '../utils/text';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

/** Avatar, name and `subtitle`, which defaults to the job title and company. */
export function PersonRow({
  person,
  subtitle = joinDetails(person.title, person.company),
  avatarSize,
  trailing,
  children,
}) {
  return (
    <Row gap="md">
      <Avatar person={person} size={avatarSize} />
      <Column fills>
        <AppText variant="cardTitle" numberOfLines={2}>
          {person.name}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={2}>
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
