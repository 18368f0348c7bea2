import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  HeroCard,
  IconTile,
  ListGroup,
  ListRow,
  Notice,
  ScrollScreen,
} from '../../../components';
import { colors, tones } from '../../../theme';
import { getErrorMessage } from '../../../utils/errorMessages';

const KIND_ICONS = { participants: 'people', programme: 'calendar' };
const TIP_ICONS = {
  formats: 'document-text-outline',
  columns: 'grid-outline',
  repeat: 'sync-outline',
};

export function FileStep({ kind, header, error, isUploading, onChooseFile }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={header}
      offlineMessage={t('common.offline')}
      footer={
        <Button
          icon="folder-open-outline"
          label={t('imports.chooseFile')}
          isBusy={isUploading}
          onPress={onChooseFile}
        />
      }
    >
      {error && (
        <Notice
          icon="alert-circle-outline"
          tone={tones.danger}
          message={getErrorMessage(error)}
        />
      )}
      <HeroCard>
        <IconTile icon={KIND_ICONS[kind]} tone={tones.onAccent} size={48} />
        <AppText role="heading" variant="heading" color={colors.onAccent}>
          {t(`imports.${kind}.headline`)}
        </AppText>
        <AppText variant="bodySmall" color={colors.onAccent}>
          {t('imports.previewFirst')}
        </AppText>
      </HeroCard>
      <ListGroup>
        {Object.entries(TIP_ICONS).map(([tip, icon]) => (
          <ListRow
            key={tip}
            icon={icon}
            label={t(`imports.${kind}.tips.${tip}.label`)}
            hint={t(`imports.${kind}.tips.${tip}.hint`)}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
