import { Component } from 'react';
import { StyleSheet, View } from 'react-native';

import { i18n } from '../i18n';
import { colors, spacing, tones } from '../theme';
import { EmptyState } from './EmptyState';

/** Reports a render error through `onError` and offers to mount `children` again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.page}>
        <EmptyState
          icon="bandage-outline"
          tone={tones.danger}
          title={i18n.t('common.crashTitle')}
          body={i18n.t('common.crashBody')}
          action={{
            label: i18n.t('common.crashAction'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.page,
  },
});
