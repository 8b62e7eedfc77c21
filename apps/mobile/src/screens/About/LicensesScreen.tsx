import { t } from '@lingui/core/macro';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/controls/ListRow';
import { AppBar } from '../../components/layout/AppBar';
import { DirectionView } from '../../components/layout/DirectionView';
import { ListScreen } from '../../components/layout/ListScreen';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useLocaleKey } from '../../store/hooks';
import { spacing } from '../../theme';
import type { ScreenProps } from '../routes';
import credits from './generated/credits.json';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  useLocaleKey();
  return (
    <Screen>
      <AppBar title={t`Libraries`} onBack={navigation.goBack} />
      <FlashList
        data={credits.libraries}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, license } }) => (
          <ListRow
            title={name}
            description={license}
            onPress={() => navigation.navigate('License', { name })}
          />
        )}
      />
    </Screen>
  );
}

/** A licence stays in English, and so left to right. */
export function LicenseScreen({ navigation, route }: ScreenProps<'License'>): ReactNode {
  useLocaleKey();
  const { name } = route.params;
  const entry = [...credits.fonts, ...credits.libraries].find((other) => other.name === name);
  const paragraphs = entry?.paragraphIndexes.map((index) => credits.paragraphs[index]) ?? [];
  return (
    <ListScreen title={name} onBack={navigation.goBack}>
      <DirectionView direction="ltr" style={styles.text}>
        <Text variant="bodyMedium" script="latin">
          {entry?.license}
        </Text>
        {paragraphs.length > 0 && (
          <Text variant="caption" color="textSecondary" script="latin" accessibilityLanguage="en">
            {paragraphs.join('\n\n')}
          </Text>
        )}
      </DirectionView>
      {paragraphs.length === 0 && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t`The package names this licence, and includes no text for it.`}
        </Text>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  text: { padding: spacing.lg, gap: spacing.lg },
  note: { paddingHorizontal: spacing.lg },
});
