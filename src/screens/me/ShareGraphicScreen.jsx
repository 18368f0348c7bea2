import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PixelRatio,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { Button, Header, Notice, Row, ScrollScreen } from '../../components';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useCurrentUser } from '../../hooks/useAccount';
import { GRAPHIC_PIXELS, useGraphicExport } from '../../hooks/useShareGraphic';
import { colors, radii, shadows, spacing } from '../../theme';
import { Graphic, TEMPLATE_IDS } from './components/graphics/Graphic';
import { TemplatePicker } from './components/TemplatePicker';

const MAX_PREVIEW_WIDTH = 420;

export function ShareGraphicScreen({ navigation }) {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  const { photoUrl } = useCurrentUser();
  const { width: windowWidth } = useWindowDimensions();
  const [templateId, setTemplateId] = useState(TEMPLATE_IDS[0]);
  const exportRef = useRef(null);
  const { save, share } = useGraphicExport(exportRef, templateId);
  const previewWidth = Math.min(
    windowWidth - 2 * spacing.gutter,
    MAX_PREVIEW_WIDTH,
  );

  // The export is laid out at its final pixel size, so that it is sharp on every screen density.
  const exportView = (
    <View aria-hidden style={styles.exportView}>
      <Graphic
        ref={exportRef}
        templateId={templateId}
        width={GRAPHIC_PIXELS.width / PixelRatio.get()}
      />
    </View>
  );
  const footer = (
    <>
      {save.data?.isDenied && (
        <Notice
          message={t('me.shareGraphic.denied')}
          action={{
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }}
        />
      )}
      <Row>
        <Button
          fills
          variant="secondary"
          icon="download-outline"
          label={t('common.save')}
          isBusy={save.isPending}
          onPress={() => save.mutate()}
        />
        <Button
          fills
          icon="share-outline"
          label={t('me.shareGraphic.share')}
          isBusy={share.isPending}
          onPress={() => share.mutate()}
        />
      </Row>
    </>
  );

  return (
    <ScrollScreen
      header={<Header title={t('me.shareGraphic.title')} />}
      background={exportView}
      footer={footer}
    >
      <View style={styles.preview}>
        <Graphic templateId={templateId} width={previewWidth} />
      </View>
      <TemplatePicker value={templateId} onChange={setTemplateId} />
      {!photoUrl && (
        <Button
          variant="text"
          isCompact
          icon="camera-outline"
          label={t('common.addPhoto')}
          style={styles.addPhoto}
          onPress={() => navigation.navigate('EditProfile')}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // Above the top edge, where no screen transition can reveal it.
  exportView: { position: 'absolute', bottom: '200%' },
  addPhoto: { marginTop: -spacing.md },
  preview: {
    alignSelf: 'center',
    borderRadius: radii.hero,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
});
