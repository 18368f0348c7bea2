import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '../../../../hooks/useAccount';
import { useEvent, useEventTime } from '../../../../hooks/useEvent';
import { CANVAS } from './GraphicParts';
import { PeakTemplate } from './PeakTemplate';
import { PortraitTemplate } from './PortraitTemplate';
import { PulseTemplate } from './PulseTemplate';

const TEMPLATES_BY_ID = {
  1: PulseTemplate,
  2: PortraitTemplate,
  3: PeakTemplate,
};

export const TEMPLATE_IDS = Object.keys(TEMPLATES_BY_ID).map(Number);

/** The current user's graphic, drawn on `CANVAS` and scaled to `width` points. */
export function Graphic({ ref, templateId, width }) {
  const { name, title, company, photoUrl, role } = useCurrentUser();
  const event = useEvent();
  const eventTime = useEventTime();
  const Template = TEMPLATES_BY_ID[templateId];
  const scale = width / CANVAS.width;
  return (
    <View
      ref={ref}
      testID="share-graphic"
      // Android would otherwise remove this view from the native tree, and the capture would fail.
      collapsable={false}
      style={[styles.frame, { width, height: CANVAS.height * scale }]}
    >
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        <Template
          person={{ name, title, company, photoUrl, role }}
          eventName={event.name}
          dates={eventTime.formatDateRange()}
          venueName={event.venueName}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  canvas: { ...CANVAS, position: 'absolute', transformOrigin: 'top left' },
});
