import { FlatList, StyleSheet, View } from 'react-native';
import { ScreenFrame, useScreenScrollProps } from '../../components/layout/Screen';
import { BackHeader } from '../../components/layout/ScreenHeader';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocale } from '../../locales/LocaleProvider';
import { spacing } from '../../theme/tokens';
import libraries from './libraries.json';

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

/** `npm run licences` generates libraries.json. */
export function LicencesScreen() {
  const { t } = useLocale();
  const scrollProps = useScreenScrollProps();
  return (
    <ScreenFrame header={<BackHeader title={t('settings.licences.title')} />}>
      <FlatList
        {...scrollProps}
        data={libraries}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={AssetLicences}
        renderItem={({ item: { name, licence, copyright } }) => (
          <Card style={styles.library}>
            <LicenceRow
              title={name}
              credit={copyright ? `${licence} · ${copyright}` : licence}
              url={`https://www.npmjs.com/package/${name}`}
            />
          </Card>
        )}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  assets: { gap: spacing.md },
  introduction: { paddingHorizontal: spacing.xs },
  library: { padding: 0 },
});
