import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, SectionLabel } from '../../components/controls/ListRow';
import { Logo } from '../../components/graphics/Logo';
import { ListScreen } from '../../components/layout/ListScreen';
import { AppName } from '../../components/text/AppName';
import { Text } from '../../components/text/Text';
import { formatNumber } from '../../i18n/format';
import { useLocaleKey, usePlatform } from '../../store/hooks';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import credits from './generated/credits.json';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  useLocaleKey();
  const relayHost = usePlatform().relayUrl.split('/')[2];
  return (
    <ListScreen title={t`About`} onBack={navigation.goBack}>
      <View style={styles.header}>
        <Logo size={64} />
        <AppName />
        <Text color="textSecondary" align="center">
          {t`Messages that don’t stick around.`}
        </Text>
      </View>
      <ListRow title={t`Version`} value={credits.version} />
      <ListRow title={t`Relay`} value={relayHost} />

      <SectionLabel>{t`Licences`}</SectionLabel>
      {credits.fonts.map(({ name, license }) => (
        <ListRow
          key={name}
          title={name}
          value={t`Font · ${license}`}
          onPress={() => navigation.navigate('License', { name })}
        />
      ))}
      <ListRow
        title={t`Libraries`}
        value={formatNumber(credits.libraries.length)}
        onPress={() => navigation.navigate('Licenses')}
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxxl },
});
