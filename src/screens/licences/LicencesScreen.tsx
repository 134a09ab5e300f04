import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { ScreenFrame, useScreenScrollProps } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useLazyModule } from '../../hooks/useLazyModule';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocale } from '../../locales/LocaleProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { LibraryCard } from './LibraryCard';

/** `npm run licences` generates the file. It is large, so it stays out of the launch path. */
async function loadLibraries() {
  const { libraries, texts } = (await import('./libraries.json')).default;
  return libraries.map(({ textIndex, ...fields }) => ({ ...fields, text: texts[textIndex] ?? '' }));
}

function LicenceRow({ title, credit, url }: { title: string; credit: string; url: string }) {
  const openUrl = useOpenUrl();
  return (
    <Row
      role="link"
      isEmphasized
      title={title}
      subtitle={credit}
      trailingIcon="external"
      onPress={() => openUrl(url)}
    />
  );
}

function AssetLicences() {
  const { t } = useLocale();
  return (
    <View style={styles.assets}>
      <AppText variant="callout" tone="secondaryText" style={styles.introduction}>
        {t('settings.licences.introduction')}
      </AppText>
      <Section title={t('settings.licences.fontsAndData')}>
        <RowGroup>
          <LicenceRow
            title="Inter"
            credit="SIL Open Font License 1.1 · Copyright 2020 The Inter Project Authors"
            url="https://github.com/rsms/inter"
          />
          <LicenceRow
            title="Ionicons"
            credit="MIT · Ionic"
            url="https://github.com/ionic-team/ionicons"
          />
          <LicenceRow
            title={t('settings.licences.holidayData')}
            credit={t('settings.licences.holidayCredit')}
            url="https://github.com/commenthol/date-holidays/blob/master/LICENSE"
          />
          <LicenceRow
            title={t('settings.licences.holidayLicence')}
            credit="CC BY-SA 4.0"
            url="https://creativecommons.org/licenses/by-sa/4.0/"
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.licences.libraries')}>{null}</Section>
    </View>
  );
}

export function LicencesScreen() {
  const { t } = useLocale();
  const { colors } = useTheme();
  const scrollProps = useScreenScrollProps();
  const { module: libraries, hasFailed, retry } = useLazyModule(loadLibraries);

  return (
    <ScreenFrame header={<BackHeader title={t('settings.licences.title')} />}>
      <FlatList
        {...scrollProps}
        data={libraries ?? []}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={AssetLicences}
        ListEmptyComponent={
          hasFailed ? (
            <Notice
              kind="error"
              message={t('settings.licences.loadFailed')}
              actions={[{ label: t('common.retry'), onPress: retry }]}
            />
          ) : (
            <ActivityIndicator aria-hidden color={colors.accent} />
          )
        }
        renderItem={({ item }) => <LibraryCard {...item} />}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  assets: { gap: spacing.md },
  introduction: { paddingHorizontal: spacing.xs },
});
